import { useActions } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';

/** Returns `stopRecurrence(recurrenceId)`, which deletes it and offers Undo. */
export function useRecurrenceDeletion() {
  const { deleteRecurrence } = useActions();
  const { blockTouches, showToast } = useOverlays();

  return function stopRecurrence(recurrenceId) {
    deleteRecurrence(recurrenceId);
    blockTouches();
    showToast({ message: 'Repeat stopped', detail: 'What it added stays.', canUndo: true });
  };
}
