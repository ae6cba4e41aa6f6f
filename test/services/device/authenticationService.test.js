import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { authenticationService } from '../../../src/services/device/authenticationService';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });
});

test('succeeds on a phone with only a passcode', async () => {
  expect(await authenticationService.authenticate('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test.each(['user_cancel', 'lockout', 'not_available'])('fails on %s', async (error) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await authenticationService.authenticate('Unlock')).toBe('failed');
});

test('is unavailable with no passcode or biometrics', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await authenticationService.authenticate('Unlock')).toBe('unavailable');
});
