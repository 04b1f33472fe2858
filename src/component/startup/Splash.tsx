import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../common/AppIcon';
import { useLocalizer } from '../common/useLocalizer';
import { useTheme } from '../theme';

/** Continues the native launch screen until the first walls are loaded. */
export function Splash(): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('startup.loading')}
      style={[styles.splash, { backgroundColor: colors.background }]}
    >
      <AppIcon size={96} />
    </View>
  );
}

const styles = StyleSheet.create({ splash: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
