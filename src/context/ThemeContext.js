import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { darkTheme, lightTheme } from '../theme';
import { AppContext } from './AppContext';

export const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }) {
  const { appStore } = useContext(AppContext);
  const themePreference = useStore(appStore, (state) => state.preferences.theme);
  const systemScheme = useColorScheme();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
