import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import App from '../../../App';
import { createAppDataRepository } from '../../../src/services/storage/appDataRepository';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createSeededStorage } from '../../fakes/createSeededStorage';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3 };

/** Runs pending promises, and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the real app on fake services, which it returns. `appData`, `preferences` and `storedValues`
 * seed the storage; other options go to createFakeServices.
 */
export async function renderApp({
  appData,
  preferences,
  storedValues,
  fontScale = 1,
  ...serviceOptions
} = {}) {
  jest.useFakeTimers();
  // The Jest preset's own window has a fontScale of 2.
  Dimensions.set({ window: { ...PHONE_WINDOW, fontScale } });
  const storage = await createSeededStorage({ appData, preferences, storedValues });
  const services = createFakeServices({ storage, ...serviceOptions });
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Ends the app and starts it again on the same services, so only stored state survives. */
export async function restartApp(services) {
  screen.unmount();
  render(<App services={services} />);
  await advanceTime();
}

export async function loadStoredAppData({ storage }) {
  return (await createAppDataRepository(storage).loadAppData()).appData;
}
