import { type ReactElement, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style'> & {
  /** The name that a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a labelled button with hover, pressed and disabled feedback. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  ...pressableProps
}: Props): ReactElement {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        style,
        isHovered && feedbackStyles.hovered,
        pressed && feedbackStyles.pressed,
        disabled && feedbackStyles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

export const feedbackStyles = StyleSheet.create({
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
