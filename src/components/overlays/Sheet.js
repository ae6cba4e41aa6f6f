import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

// The strip of backdrop that stays visible above the tallest sheet.
const TOP_MARGIN = 24;

function Backdrop({ style, ...props }) {
  const { tw } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={[style, tw`bg-backdrop`]}
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }) {
  const { tw } = useTheme();
  return <View style={[style, tw`rounded-t-sheet bg-surface`]} />;
}

function Handle() {
  const { tw } = useTheme();
  return <View style={tw`mt-2 h-1 w-10 self-center rounded-full bg-border`} />;
}

/**
 * `onClose` asks for `isOpen` to become false; `onExited` follows the exit animation. With
 * `hasOwnGestures`, a drag on the content, such as a picker's wheel, does not move the sheet.
 */
export default function Sheet({ title, hasOwnGestures, isOpen, onClose, onExited, children }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  useAndroidBack(isOpen ? onClose : null);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    } else {
      sheetRef.current.close();
    }
  }, [isOpen]);

  // The library ignores close() until it has measured the sheet, and opens it anyway.
  function repeatIgnoredClose(snapIndex) {
    if (snapIndex >= 0 && !isOpen) sheetRef.current.close();
  }

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[tw`absolute inset-0 overflow-hidden`, { pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={!hasOwnGestures}
        topInset={insets.top + TOP_MARGIN}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onChange={repeatIgnoredClose}
        onClose={onExited}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
          <View style={tw`flex-row items-center pl-4 pr-1.5`}>
            <AppText role="heading" variant="subheading" style={tw`flex-1`}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
          </View>
          <View style={tw`gap-3 px-4 pb-4`}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
