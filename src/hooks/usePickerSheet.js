import { useOverlays } from './useOverlays';

/** Returns `openPicker(title, Picker, props)`, which shows Picker in a sheet until it calls onPick. */
export function usePickerSheet() {
  const { openSheet, closeSheet } = useOverlays();

  return function openPicker(title, Picker, { onPick, ...props }) {
    function pickValue(value) {
      closeSheet();
      onPick(value);
    }
    openSheet({ title, renderContent: () => <Picker {...props} onPick={pickValue} /> });
  };
}
