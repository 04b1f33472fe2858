import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Pressable, type PressableProps } from 'react-native-gesture-handler';
import { feedbackStyles } from './Touchable';

type Props = Omit<PressableProps, 'style'> & { label: string; style?: StyleProp<ViewStyle> };

/** A `Touchable` whose press a swipe or drag cancels. React Native's own would fire at the gesture's end. */
export function GestureTouchable({ label, style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      // A browser follows a tap with a click, which would land on the dialog or screen that the tap opened.
      onTouchEnd={event => event.cancelable && event.preventDefault()}
      style={({ pressed }) => [style, pressed && feedbackStyles.pressed]}
      {...pressableProps}
    />
  );
}
