import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { spacing, useTheme } from '../theme';
import { Icon } from './Icon';

/** How far a row must be swiped, in points, to delete it. */
const DELETE_THRESHOLD = 96;

function DeleteBackdrop({ progress }: { progress: SharedValue<number> }): ReactElement {
  const { colors } = useTheme();
  // Behind a row at rest, the colour would show at antialiased edges.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.value > 0.005 ? 1 : 0 }));
  return (
    <Animated.View style={[styles.backdrop, { backgroundColor: colors.risk }, visibility]}>
      <Icon icon={Trash2} color="riskTint" size={22} />
    </Animated.View>
  );
}

function renderDeleteBackdrop(progress: SharedValue<number>): ReactElement {
  return <DeleteBackdrop progress={progress} />;
}

type Props = { onDelete(): void; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Calls `onDelete` on a swipe to the left, and closes again. Use `GestureTouchable` for controls inside. */
export function SwipeToDelete({ onDelete, style, children }: Props): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      // A swipe to the right belongs to the system's back gesture.
      dragOffsetFromLeft={Number.MAX_SAFE_INTEGER}
      renderRightActions={renderDeleteBackdrop}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
      containerStyle={style}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: spacing.xl },
});
