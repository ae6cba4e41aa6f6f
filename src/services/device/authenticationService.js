import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** Resolves to 'success', 'failed', or 'unavailable' on a phone with no passcode or biometrics. */
async function authenticate(promptMessage) {
  // The enrolled level decides, not the error code: `not_available` also covers a busy sensor.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';

  const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
  return result.success ? 'success' : 'failed';
}

export const authenticationService = { authenticate };
