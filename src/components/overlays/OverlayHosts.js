import { View } from 'react-native';

import { useOverlayStore } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import BusyHost from './BusyHost';
import DialogHost from './DialogHost';
import SheetHost from './SheetHost';
import ToastHost from './ToastHost';
import TouchBlocker from './TouchBlocker';

/**
 * Draws toasts, sheets and dialogs above `children`. They are plain views, not native modals, so the
 * lock screen can cover them and iOS never has to present two at once.
 */
export default function OverlayHosts({ children }) {
  const { tw } = useTheme();
  const hasModalOverlay = useOverlayStore((state) =>
    Boolean(state.dialog || state.isSheetOpen || state.busyLabel),
  );
  return (
    <View style={tw`flex-1 bg-page`}>
      <View aria-hidden={hasModalOverlay} collapsable={false} style={tw`flex-1`}>
        {children}
        <ToastHost />
      </View>
      <SheetHost />
      <DialogHost />
      <BusyHost />
      <TouchBlocker />
    </View>
  );
}
