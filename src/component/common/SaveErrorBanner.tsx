import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { flushEdits } from '../../api/store/editor';
import { radius, spacing, useTheme } from '../theme';
import { Button } from './Button';
import { layoutStyles } from './layoutStyles';
import { PinnedBar } from './PinnedBar';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsNarrowLayout } from './useIsNarrowLayout';
import { useLocalizer } from './useLocalizer';
import { useShowDialog } from './useShowDialog';
import { useAppDispatch, useAppSelector } from './useStore';

/** Shown on every screen while an edit exists only in memory. */
export function SaveErrorBanner(): ReactElement | null {
  const hasWriteError = useAppSelector(state => state.walls.hasWriteError);
  return hasWriteError ? <SaveError /> : null;
}

/** It is pinned, so it stays short. A failed retry explains what to do. */
function SaveError(): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const isNarrowLayout = useIsNarrowLayout();
  const title = t('common.saveError.title');
  useAnnouncement(title);

  async function retryWrite(): Promise<void> {
    if (!(await dispatch(flushEdits()))) {
      showDialog({ title, message: t('common.saveError.message') });
    }
  }

  return (
    <PinnedBar style={[layoutStyles.column, styles.container]}>
      <View role="alert" style={[styles.banner, { backgroundColor: colors.riskTint }]}>
        <Text variant={isNarrowLayout ? 'captionStrong' : 'label'} color="risk" style={layoutStyles.fill}>
          {title}
        </Text>
        <Button size="small" label={t('common.retry')} onPress={retryWrite} style={styles.retry} />
      </View>
    </PinnedBar>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
  },
  retry: { maxWidth: '55%' },
});
