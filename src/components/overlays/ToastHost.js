import { View } from 'react-native';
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
  const position =
    contentBottom === null ? { top: insets.top } : { bottom: frame.height - contentBottom };
  return (
    <View style={[tw`absolute inset-x-4 my-2.5`, position]}>
      <Toast key={toast.id} {...toast} onHide={hideToast} />
    </View>
  );
}
