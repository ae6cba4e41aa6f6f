import { useEffect } from 'react';
import { AppState } from 'react-native';

import { waitForPaint } from '../utils/waitForPaint';
import { useActions } from './useAppStore';

const CLOCK_REFRESH_INTERVAL_MS = 60_000;

/** Loads the stored state, and keeps the store in step with the clock and the app's visibility. */
export function useAppLifecycle() {
  const actions = useActions();

  useEffect(() => {
    actions.startApp({ waitForPaint });
  }, [actions]);

  useEffect(() => {
    const intervalId = setInterval(actions.refreshNow, CLOCK_REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [actions]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        actions.refreshNow();
        actions.enterForeground();
        actions.refreshEarlierCopies();
      } else if (appState === 'background') {
        actions.enterBackground();
        // The system may end a background process, so this is the last chance for unsaved changes.
        actions.retrySave();
        actions.writeDailyCopy();
      }
    });
    return () => subscription.remove();
  }, [actions]);
}
