import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style'> & {
  /** The name that a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a labelled button with pressed and disabled feedback. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && feedbackStyles.pressed, disabled && feedbackStyles.disabled]}
      {...pressableProps}
    />
  );
}

export const feedbackStyles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
