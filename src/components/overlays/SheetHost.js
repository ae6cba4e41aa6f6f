import { useOverlays, useOverlayStore } from '../../hooks/useOverlays';
import Sheet from './Sheet';

export default function SheetHost() {
  const sheet = useOverlayStore((state) => state.sheet);
  const isOpen = useOverlayStore((state) => state.isSheetOpen);
  const { closeSheet, removeSheet } = useOverlays();
  if (!sheet) return null;
  return (
    <Sheet
      key={sheet.id}
      title={sheet.title}
      hasOwnGestures={sheet.hasOwnGestures}
      isOpen={isOpen}
      onClose={closeSheet}
      onExited={() => removeSheet(sheet.id)}
    >
      {sheet.renderContent(closeSheet)}
    </Sheet>
  );
}
