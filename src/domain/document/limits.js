/** Applies to typed amounts. A computed amount, such as commissionYen, may be larger. */
export const MAX_YEN = 9_999_999;

/** In Unicode code points. */
export const MAX_NAME_LENGTH = 30;

/** In Unicode code points. */
export const MAX_NOTE_LENGTH = 200;

export const MAX_MINUTES = 600;
export const MAX_TIER_MINIMUM = 999;
export const MAX_OPTIONS_PER_TREATMENT = 20;
export const MAX_DAY_CUTOFF_HOUR = 11;

/** The last day that every month has. */
export const MAX_CLOSING_DAY = 28;

/**
 * Bounds a list or map within a record that has no other limit. Without a bound, zod builds an issue
 * for each invalid entry, however many a file holds.
 */
export const MAX_NESTED_ENTRY_COUNT = 2000;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
