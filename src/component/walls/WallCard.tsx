import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Wall } from '../../api/wall/types';
import { GestureTouchable } from '../common/GestureTouchable';
import { getAccessibilityActionProps } from '../common/getAccessibilityActionProps';
import { Icon } from '../common/Icon';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { useLocalizer } from '../common/useLocalizer';
import { useShowDialog } from '../common/useShowDialog';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../theme';
import { useWallActions } from './useWallActions';
import { useWallSummary, WallCardContent } from './WallCardContent';

export const WallCard = memo(function WallCardView({ wall }: { wall: Wall }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const showDialog = useShowDialog();
  const summary = useWallSummary(wall);
  const { openEditor, addCopy, confirmDeletion, menuItems } = useWallActions(wall);

  return (
    <SwipeToDelete onDelete={confirmDeletion} style={[styles.card, { borderColor: colors.border }]}>
      <GestureTouchable
        label={summary.label}
        onPress={openEditor}
        onLongPress={addCopy}
        style={styles.content}
        {...getAccessibilityActionProps(menuItems)}
      >
        <WallCardContent summary={summary} titleInset={MIN_TOUCH_SIZE - spacing.md} />
      </GestureTouchable>
      <GestureTouchable
        label={t('walls.menu', { name: wall.name })}
        onPress={() => showDialog({ title: wall.name, menuItems })}
        style={styles.menuButton}
      >
        <Icon icon={Ellipsis} color="secondaryText" />
      </GestureTouchable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, borderRadius: radius.card, borderWidth: 1 },
  // The card clips its content, so the focus ring is drawn inside.
  content: { padding: spacing.md, borderRadius: radius.card, outlineOffset: -3 },
  menuButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    outlineOffset: -3,
  },
});
