import { useContext } from 'react';

import { ThemeContext } from '../context/ThemeContext';

/** Returns `{ tw, colors, textColorStyles, isDark }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
