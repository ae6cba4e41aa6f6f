import AsyncStorage from '@react-native-async-storage/async-storage';

import { storageService } from '../../../src/services/device/storageService';

test('reads the value that was set', async () => {
  await storageService.set('key', '手取り');

  expect(await storageService.get('key')).toBe('手取り');
});

test('reads a removed key as null', async () => {
  await storageService.set('key', 'value');
  await storageService.remove('key');

  expect(await storageService.get('key')).toBeNull();
});

test('rejects when the write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storageService.set('key', 'value')).rejects.toThrow('disk is full');
});
