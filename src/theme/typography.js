import { Tinos_400Regular } from '@expo-google-fonts/tinos/400Regular';
import { Tinos_700Bold } from '@expo-google-fonts/tinos/700Bold';

export const FONT_ASSETS = { Tinos_400Regular, Tinos_700Bold };

// Bold is a family of its own: Android does not map fontWeight onto a font loaded at run time.
const REGULAR = 'Tinos_400Regular';
const BOLD = 'Tinos_700Bold';

/** `maxScale` caps the system font scale, so that text that starts large stays on the screen. */
function createVariant(fontFamily, fontSize, lineHeight, maxScale = 2) {
  return { style: { fontFamily, fontSize, lineHeight }, maxScale };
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

// Advance widths of Tinos, in em. Digits and ¥ share the default.
const DIGIT_WIDTH_EM = 0.5;
const GLYPH_WIDTHS_EM = { ',': 0.25, '•': 0.35, '−': 0.57, '+': 0.57 };

/** Returns the width of a formatted amount in em. */
export function measureAmountEm(text) {
  return [...text].reduce((width, glyph) => width + (GLYPH_WIDTHS_EM[glyph] ?? DIGIT_WIDTH_EM), 0);
}
