import { useScaledWidth } from './useScaledWidth';

const NARROW_LAYOUT_MAX_WIDTH = 359;

/** True on a small phone or with large text, where pictures must leave their room to words. */
export function useIsNarrowLayout(): boolean {
  return useScaledWidth() <= NARROW_LAYOUT_MAX_WIDTH;
}
