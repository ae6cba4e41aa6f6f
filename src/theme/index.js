import { StyleSheet } from 'react-native';
import { create } from 'twrnc';

import { darkColors, lightColors } from './colors';

const BORDER_RADII = { field: '12px', button: '14px', card: '16px', panel: '20px', sheet: '22px' };

/** The text and fill colour roles of badges, icon tiles and notices. */
export const TONES = {
  accent: { color: 'accent', fill: 'tintLight' },
  selected: { color: 'onPrimary', fill: 'primary' },
  neutral: { color: 'muted', fill: 'track' },
  info: { color: 'info', fill: 'infoFill' },
  warning: { color: 'warning', fill: 'warningFill' },
  danger: { color: 'danger', fill: 'dangerFill' },
};

function createTheme(colors, isDark) {
  const tw = create({ theme: { colors, extend: { borderRadius: BORDER_RADII } } });
  const textColorStyles = StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
  );
  return { tw, colors, textColorStyles, isDark };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
