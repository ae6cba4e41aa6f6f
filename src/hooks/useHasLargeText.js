import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_SCALE } from '../theme/typography';

/** Returns true when the system font is too large for side-by-side layouts. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale > COMPACT_MAX_SCALE;
}
