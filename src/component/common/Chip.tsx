import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  accessibilityLabel?: string;
  icon?: IconComponent;
  /** Makes the chip one option of a radio group. */
  isSelected?: boolean;
  onPress(): void;
};

export function Chip({ label, accessibilityLabel = label, icon, isSelected, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={accessibilityLabel}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {icon && <Icon icon={icon} size={16} />}
      <Text variant="label" color={isSelected ? 'accent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
