import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Wall } from '../../api/wall/types';
import { Touchable } from '../common/Touchable';
import { radius, spacing, useTheme } from '../theme';
import { useWallSummary, WallCardContent } from '../walls/WallCardContent';

const MARK_SIZE = 26;

type Props = {
  wall: Wall;
  isSelected: boolean;
  isSelectionFull: boolean;
  onToggle(wallId: string): void;
};

export const SelectableWallCard = memo(function SelectableWallCardView({
  wall,
  isSelected,
  isSelectionFull,
  onToggle,
}: Props): ReactElement {
  const { colors } = useTheme();
  const summary = useWallSummary(wall);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={summary.label}
      disabled={!isSelected && (isSelectionFull || summary.result === null)}
      onPress={() => onToggle(wall.id)}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: isSelected ? colors.accent : colors.border },
        isSelected && { boxShadow: `0 0 0 1px ${colors.accent}` },
      ]}
    >
      <WallCardContent summary={summary} titleInset={MARK_SIZE + spacing.sm} />
      {summary.result && (
        <View
          style={[
            styles.mark,
            isSelected
              ? { backgroundColor: colors.accent, borderColor: colors.accent }
              : { borderColor: colors.controlBorder },
          ]}
        >
          {isSelected && <Check size={16} strokeWidth={3} color={colors.onAccent} aria-hidden />}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md, marginBottom: spacing.md, borderRadius: radius.card, borderWidth: 1 },
  mark: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
});
