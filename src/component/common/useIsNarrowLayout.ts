import { useWindowDimensions } from 'react-native';

const NARROW_LAYOUT_MAX_WIDTH = 359;

/** True on a small phone or with large text, where pictures must leave their room to words. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= NARROW_LAYOUT_MAX_WIDTH;
}
