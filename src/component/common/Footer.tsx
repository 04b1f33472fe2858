import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../theme';
import { layoutStyles } from './layoutStyles';
import { PinnedBar } from './PinnedBar';

type Props = {
  /** `bar` is a surface with a top border; `plain` has the screen's background. */
  variant?: 'bar' | 'plain';
  children: ReactNode;
};

/** The fixed bottom area of a screen or sheet, clear of the home indicator. */
export function Footer({ variant = 'bar', children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: insets.bottom + spacing.md },
        variant === 'bar' && {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          borderTopWidth: 1,
        },
      ]}
    >
      <PinnedBar style={layoutStyles.column}>{children}</PinnedBar>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
