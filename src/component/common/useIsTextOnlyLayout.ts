import { useScaledWidth } from './useScaledWidth';

const TEXT_ONLY_LAYOUT_MAX_WIDTH = 200;

/** True on a phone with the largest text, where a picture beside the text would make words break. */
export function useIsTextOnlyLayout(): boolean {
  return useScaledWidth() <= TEXT_ONLY_LAYOUT_MAX_WIDTH;
}
