import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

import { advanceTime } from './renderApp';

/** The Jest preset replaces AppState.addEventListener with a mock that only records its calls. */
function listAppStateListeners() {
  const { calls, results } = AppState.addEventListener.mock;
  const isSubscribed = (index) => results[index].value.remove.mock.calls.length === 0;
  return calls
    .filter(([eventName], index) => eventName === 'change' && isSubscribed(index))
    .map(([, listener]) => listener);
}

export async function emitAppState(appState) {
  await act(async () => listAppStateListeners().forEach((listener) => listener(appState)));
  await advanceTime();
}

/** Moves the app to the background, and back to the foreground at the Date `now`. */
export async function resumeAppAt({ clock }, now) {
  await emitAppState('background');
  clock.setNow(now);
  await emitAppState('active');
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}
