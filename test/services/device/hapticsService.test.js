import { impactAsync } from 'expo-haptics';

import { hapticsService } from '../../../src/services/device/hapticsService';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

test('plays a light impact', async () => {
  await hapticsService.playSaveFeedback();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('resolves when the native call rejects', async () => {
  impactAsync.mockRejectedValueOnce(new Error('vibrator unavailable'));

  await expect(hapticsService.playSaveFeedback()).resolves.toBeUndefined();
});
