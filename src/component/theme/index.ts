import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_MIN_WIDTH } from './metrics';

export * from './colors';
export * from './metrics';
export * from './useTheme';

/** True when the editor and the result fit side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
