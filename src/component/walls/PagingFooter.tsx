import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { spacing, useTheme } from '../theme';
import type { PagingStatus } from './useWallList';

type Props = { status: PagingStatus; isSearching: boolean; onRetry(): void };

/** The end of the list while stored walls are not loaded yet. */
export function PagingFooter({ status, isSearching, onRetry }: Props): ReactElement | null {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  switch (status) {
    case 'complete':
      return null;
    case 'failed':
      return (
        <Banner tone="error" message={t('walls.loadError')}>
          <Button size="small" label={t('common.retry')} onPress={onRetry} />
        </Banner>
      );
    case 'incomplete':
      return (
        <View role="status" style={styles.loading}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="caption" color="secondaryText" style={styles.text}>
            {t(isSearching ? 'walls.searching' : 'walls.loading')}
          </Text>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
  loading: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
