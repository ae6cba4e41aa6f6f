import { waitForPaint } from '../utils/waitForPaint';
import { useOverlays } from './useOverlays';
import { useServices } from './useServices';

/**
 * Returns `runBusyTask({ label, errorMessage }, task)`, which blocks the screen while `task` runs.
 * It resolves to the task's result; if the task throws, it shows `errorMessage` and resolves to null.
 */
export function useBusyTask() {
  const { hideErrorToast, setBusyLabel, showToast } = useOverlays();
  const { errorReporter } = useServices();

  return async function runBusyTask({ label, errorMessage }, task) {
    hideErrorToast();
    setBusyLabel(label);
    try {
      // The task may block the JavaScript thread, so the indicator is painted first.
      await waitForPaint();
      return await task();
    } catch (error) {
      errorReporter.reportError(error);
      showToast({ message: errorMessage, isError: true });
      return null;
    } finally {
      setBusyLabel(null);
    }
  };
}
