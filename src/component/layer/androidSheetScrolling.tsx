import type { ReactElement } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { KeyboardAwareScrollViewProps } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

/*
 * Android's bottom sheet finds its scrolling child only when the sheet itself is laid out, so it would take
 * the drags of a scroll view that mounts later. Gesture Handler's scroll view claims them first.
 */

function renderGestureScrollView(scrollViewProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...scrollViewProps} />;
}

// keyboard-controller types this prop as a forwardRef component, which Reanimated 4 no longer returns.
// Comparing the two types takes the compiler minutes, so the cast goes through `unknown`.
const AnimatedGestureScrollView = Animated.createAnimatedComponent(
  ScrollView,
) as unknown as KeyboardAwareScrollViewProps['ScrollViewComponent'];

/** For a `FlatList` in the layer sheet. */
export const SHEET_LIST_PROPS = Platform.select({
  android: { renderScrollComponent: renderGestureScrollView },
});

/** For a `ScrollContent` in the layer sheet. */
export const SHEET_CONTENT_PROPS = Platform.select({
  android: { ScrollViewComponent: AnimatedGestureScrollView },
});
