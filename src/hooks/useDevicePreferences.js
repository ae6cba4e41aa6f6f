import { useEffect } from 'react';

import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** Applies the preferences that the system enforces: the app switcher's preview and native colours. */
export function useDevicePreferences() {
  const { appearance, screenCapture, errorReporter } = useServices();
  const { theme, isAppLockEnabled } = useAppStore((state) => state.preferences);

  useEffect(() => {
    appearance.setTheme(theme);
  }, [appearance, theme]);

  useEffect(() => {
    screenCapture.setProtection(isAppLockEnabled).catch(errorReporter.reportError);
  }, [screenCapture, errorReporter, isAppLockEnabled]);
}
