import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, MAX_FONT_SCALE, type TextVariant, typography, useTheme } from '../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, for columns and for figures that change live. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  isTabular,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], isTabular && styles.tabular, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...typography, tabular: { fontVariant: ['tabular-nums'] } });
