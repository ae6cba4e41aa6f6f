import {
  createPreferencesRepository,
  DEFAULT_PREFERENCES,
} from '../../../src/services/storage/preferencesRepository';
import { createMemoryStorage } from '../../fakes/createMemoryStorage';

function readPreferences(storage) {
  return createPreferencesRepository(storage).readPreferences();
}

test('resolves to the defaults when nothing is stored', async () => {
  expect(await readPreferences(createMemoryStorage())).toEqual({
    theme: 'system',
    areAmountsHidden: false,
    isAppLockEnabled: false,
    shouldShowAllWorkplaces: true,
  });
});

test('loads the saved preferences', async () => {
  const storage = createMemoryStorage();
  const preferences = {
    theme: 'dark',
    areAmountsHidden: true,
    isAppLockEnabled: true,
    shouldShowAllWorkplaces: false,
  };

  await createPreferencesRepository(storage).writePreferences(preferences);

  expect(await readPreferences(storage)).toEqual(preferences);
});

test('uses the default for an absent field', async () => {
  const storage = createMemoryStorage([['tedori/preferences', '{"theme":"dark"}']]);

  expect(await readPreferences(storage)).toEqual({ ...DEFAULT_PREFERENCES, theme: 'dark' });
});

test.each(['', '{"theme"', 'null', '{"isAppLockEnabled":"yes"}'])(
  'rejects the corrupt value %j',
  async (text) => {
    await expect(
      readPreferences(createMemoryStorage([['tedori/preferences', text]])),
    ).rejects.toThrow();
  },
);

test('rejects when the read fails', async () => {
  const storage = createMemoryStorage();
  storage.setReadFailure(true);

  await expect(readPreferences(storage)).rejects.toThrow('read failure');
});

test('rejects when the write fails', async () => {
  const storage = createMemoryStorage();
  storage.setWriteFailure(true);

  await expect(
    createPreferencesRepository(storage).writePreferences(DEFAULT_PREFERENCES),
  ).rejects.toThrow('write failure');
});
