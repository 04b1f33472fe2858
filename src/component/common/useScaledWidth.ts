import { useWindowDimensions } from 'react-native';
import { EDITOR_PANE_WIDTH, WIDE_LAYOUT_MIN_WIDTH } from '../theme';

/** The width of the narrowest column, divided by the text scale: the room that words have. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return (width >= WIDE_LAYOUT_MIN_WIDTH ? EDITOR_PANE_WIDTH : width) / fontScale;
}
