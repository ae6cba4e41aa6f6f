import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useOverlays } from '../../hooks/useOverlays';

/** Returns the `onLayout` of a screen's content, which keeps toasts clear of the bars below it. */
export function useToastAnchor() {
  const { setContentBottom } = useOverlays();
  const anchorRef = useRef({ contentBottom: 0, isFocused: false });

  const updateAnchor = useCallback(
    (fields) => {
      const { contentBottom, isFocused } = Object.assign(anchorRef.current, fields);
      if (isFocused && contentBottom > 0) setContentBottom(contentBottom);
    },
    [setContentBottom],
  );

  useFocusEffect(
    useCallback(() => {
      updateAnchor({ isFocused: true });
      return () => updateAnchor({ isFocused: false });
    }, [updateAnchor]),
  );

  return ({ nativeEvent: { layout } }) => updateAnchor({ contentBottom: layout.y + layout.height });
}
