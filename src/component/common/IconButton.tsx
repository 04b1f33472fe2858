import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, radius, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  icon: IconComponent;
  onPress(): void;
  color?: ColorName;
  size?: number;
  isTinted?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  label,
  icon,
  onPress,
  color,
  size = 22,
  isTinted,
  isDisabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isTinted && { backgroundColor: colors.accentTint }]}
    >
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
