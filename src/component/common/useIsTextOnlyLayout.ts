import { useWindowDimensions } from 'react-native';

const TEXT_ONLY_LAYOUT_MAX_WIDTH = 200;

/** True on a phone with the largest text, where a picture beside the text would make words break. */
export function useIsTextOnlyLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= TEXT_ONLY_LAYOUT_MAX_WIDTH;
}
