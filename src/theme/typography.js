import { Tinos_400Regular } from '@expo-google-fonts/tinos/400Regular';
import { Tinos_700Bold } from '@expo-google-fonts/tinos/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = { Tinos_400Regular, Tinos_700Bold };

// Bold is a family of its own: Android does not map fontWeight onto a font loaded at run time.
const REGULAR = 'Tinos_400Regular';
const BOLD = 'Tinos_700Bold';

const NATURAL_LINE_HEIGHT_EM = 1.15;

/**
 * `maxScale` caps the system font scale, so that text that starts large stays on the screen.
 * `fittedStyle` is for adjustsFontSizeToFit, which can collapse text that has a lineHeight to its
 * minimum size, so it reaches the same height with padding.
 */
function createVariant(fontFamily, fontSize, lineHeight, maxScale = 2) {
  const paddingVertical = lineHeight && (lineHeight - fontSize * NATURAL_LINE_HEIGHT_EM) / 2;
  const styles = StyleSheet.create({
    style: { fontFamily, fontSize, lineHeight },
    fittedStyle: { fontFamily, fontSize, paddingVertical, maxWidth: '100%', flexShrink: 1 },
  });
  return { ...styles, maxScale };
}

export const TEXT_VARIANTS = {
  hero: createVariant(REGULAR, 42, 50, 1.25),
  display: createVariant(BOLD, 34, 40, 1.25),
  heading: createVariant(BOLD, 24, 30, 1.5),
  subheading: createVariant(BOLD, 20, 26, 1.5),
  title: createVariant(BOLD, 17, 23),
  input: createVariant(REGULAR, 17),
  body: createVariant(REGULAR, 16, 22),
  strong: createVariant(BOLD, 16, 22),
  label: createVariant(BOLD, 14, 19),
  caption: createVariant(REGULAR, 14, 19),
  small: createVariant(REGULAR, 12, 16),
  smallStrong: createVariant(BOLD, 12, 16),
};

/** The font scale cap for fixed bars and grids, which cannot grow without hiding the content. */
export const COMPACT_MAX_SCALE = 1.3;
