import { useEffect } from 'react';
import { View } from 'react-native';

import { useOverlays, useOverlayStore } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** After blockTouches, absorbs the second tap of a double tap, which would hit a new control. */
export default function TouchBlocker() {
  const { tw } = useTheme();
  const touchBlock = useOverlayStore((state) => state.touchBlock);
  const { unblockTouches } = useOverlays();

  useEffect(() => {
    if (!touchBlock) return undefined;
    const timeoutId = setTimeout(unblockTouches, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [touchBlock, unblockTouches]);

  return touchBlock && <View collapsable={false} style={tw`absolute inset-0`} />;
}
