import { createDeviceServices } from '../../../src/services/device/createDeviceServices';
import { dailyCopyService } from '../../../src/services/device/dailyCopyService';
import { createFakeServices } from '../../fakes/createFakeServices';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-from-expo-crypto' }));

test('has the same services as createFakeServices', () => {
  // On a phone, TimeField uses the platform's picker.
  const { pickTime, ...fakeServices } = createFakeServices();

  expect(Object.keys(createDeviceServices())).toEqual(Object.keys(fakeServices));
});

test('has a daily copy', () => {
  expect(createDeviceServices().dailyCopy).toBe(dailyCopyService);
});

test('creates ids with expo-crypto', () => {
  expect(createDeviceServices().createId()).toBe('uuid-from-expo-crypto');
});

test('reads the system clock', () => {
  jest.useFakeTimers({ now: new Date('2026-10-23T12:40:00Z') });

  expect(createDeviceServices().clock.getNow().toISOString()).toBe('2026-10-23T12:40:00.000Z');
});
