import { useColorScheme, useWindowDimensions } from 'react-native';
import { type Colors, darkColors, lightColors } from './colors';
import { WIDE_LAYOUT_MIN_WIDTH } from './metrics';

export * from './colors';
export * from './metrics';

type Theme = { isDark: boolean; colors: Colors };

export const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

/** The theme that matches the device's appearance. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** True when the editor and the result fit side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
