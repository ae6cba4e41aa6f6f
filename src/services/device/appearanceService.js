import { Appearance } from 'react-native';

export const appearanceService = {
  /** Makes the keyboard, pickers and share sheet follow `theme`: 'light', 'dark' or 'system'. */
  setTheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },
};
