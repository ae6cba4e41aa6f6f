import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlays, useOverlayStore } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import Toast from './Toast';

export default function ToastHost() {
  const { tw } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);
  const contentBottom = useOverlayStore((state) => state.contentBottom);
  const { hideToast } = useOverlays();
  if (!toast) return null;

  // A status screen reports no content edge, and its buttons fill the bottom.
  const isAtTop = contentBottom === null;
  const position = isAtTop ? { top: insets.top } : { bottom: frame.height - contentBottom };
  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      offset={{ opened: insets.bottom }}
      style={[tw`absolute inset-x-4 my-2.5`, position]}
    >
      <Toast key={toast.id} {...toast} onHide={hideToast} />
    </KeyboardStickyView>
  );
}
