import { useWindowDimensions } from 'react-native';

const MIN_ROW_WIDTH = 350;

/** True on a small phone or with large text, where the parts of a row go below each other. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
