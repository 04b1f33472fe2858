import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { flushEdits } from '../../api/store/editor';
import { spacing } from '../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { layoutStyles } from './layoutStyles';
import { useLocalizer } from './useLocalizer';
import { useAppDispatch, useAppSelector } from './useStore';

/** Shown on every screen while an edit exists only in memory. */
export function SaveErrorBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const hasWriteError = useAppSelector(state => state.walls.hasWriteError);
  if (!hasWriteError) {
    return null;
  }
  return (
    <View style={[layoutStyles.column, styles.container]}>
      <Banner tone="error" title={t('common.saveError.title')} message={t('common.saveError.message')}>
        <Button size="small" label={t('common.retry')} onPress={() => dispatch(flushEdits())} />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.sm } });
