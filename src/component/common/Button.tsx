import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; content: ColorName }> = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'accentTint', content: 'accent' },
  plain: { content: 'accent' },
  destructive: { background: 'riskTint', content: 'risk' },
};

type Props = {
  label: string;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled,
  isBusy,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.unfilled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={content} />
      )}
      <Text variant="heading" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: 52, borderRadius: radius.card },
  small: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, borderRadius: radius.control },
  unfilled: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
