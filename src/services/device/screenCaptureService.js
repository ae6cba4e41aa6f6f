import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

// On Android, preventing capture also blanks the app switcher. iOS has a separate call for that.
async function enableProtection() {
  if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  await preventScreenCaptureAsync();
}

async function disableProtection() {
  if (Platform.OS === 'ios') await disableAppSwitcherProtectionAsync();
  await allowScreenCaptureAsync();
}

export const screenCaptureService = {
  setProtection: (isEnabled) => (isEnabled ? enableProtection() : disableProtection()),
};
