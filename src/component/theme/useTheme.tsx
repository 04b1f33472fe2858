import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './colors';

type Theme = { isDark: boolean; colors: Colors };

export const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

const ThemeContext = createContext(lightTheme);

/** Subscribes to the device's appearance once, in place of every text and icon. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

/** The theme that matches the device's appearance. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}
