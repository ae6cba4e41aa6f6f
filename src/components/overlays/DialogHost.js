import { useOverlays, useOverlayStore } from '../../hooks/useOverlays';
import Dialog from './Dialog';

export default function DialogHost() {
  const dialog = useOverlayStore((state) => state.dialog);
  const { closeDialog } = useOverlays();
  return dialog && <Dialog key={dialog.id} {...dialog} onClose={closeDialog} />;
}
