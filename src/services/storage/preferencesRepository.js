import { z } from 'zod';

import { addReadTimeout } from './addReadTimeout';
import { PREFERENCES_KEY } from './storageKeys';
import { createTaskQueue } from './taskQueue';

// Each field has a default, so that a value stored before the field existed stays readable.
const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  areAmountsHidden: z.boolean().default(false),
  isAppLockEnabled: z.boolean().default(false),
  shouldShowAllWorkplaces: z.boolean().default(true),
  backupReminderDismissedDate: z.iso.date().optional(),
  filingCardDismissedYear: z.string().optional(),
});

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

/** Persists the settings that belong to the device. They are not part of a backup. */
export function createPreferencesRepository(storage) {
  const queue = createTaskQueue();

  /** Rejects on a failed read or a corrupt value, since the defaults would turn the lock off. */
  function readPreferences() {
    return queue.enqueueTask(async () => {
      const text = await addReadTimeout(storage).get(PREFERENCES_KEY);
      return preferencesSchema.parse(JSON.parse(text ?? '{}'));
    });
  }

  function writePreferences(preferences) {
    return queue.enqueueLatestTask(() => storage.set(PREFERENCES_KEY, JSON.stringify(preferences)));
  }

  return { readPreferences, writePreferences };
}
