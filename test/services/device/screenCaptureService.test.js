import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenCaptureService } from '../../../src/services/device/screenCaptureService';

jest.mock('expo-screen-capture');

beforeEach(() => jest.clearAllMocks());

test('prevents capture when enabled', async () => {
  await screenCaptureService.setProtection(true);

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

test('allows capture when disabled', async () => {
  await screenCaptureService.setProtection(false);

  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

test('adds the app switcher blur only on iOS', async () => {
  await screenCaptureService.setProtection(true);

  expect(ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls).toEqual(
    Platform.select({ ios: [[1]], android: [] }),
  );
});

test('removes the app switcher blur only on iOS', async () => {
  await screenCaptureService.setProtection(false);

  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
});
