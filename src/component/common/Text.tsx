import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, type TextVariant, typography, useTheme } from '../theme';
import { useMaxFontScale } from './PinnedBar';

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
  maxFontSizeMultiplier,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? maxFontScale}
      style={[styles[variant], isTabular && styles.tabular, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...typography, tabular: { fontVariant: ['tabular-nums'] } });
