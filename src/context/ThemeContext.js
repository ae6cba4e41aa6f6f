import { createContext } from 'react';
import { useColorScheme } from 'react-native';

import { useAppStore } from '../hooks/useAppStore';
import { darkTheme, lightTheme } from '../theme';

export const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }) {
  const themePreference = useAppStore((state) => state.preferences.theme);
  const systemScheme = useColorScheme();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
