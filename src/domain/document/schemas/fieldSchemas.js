import { z } from 'zod';

import {
  MAX_CLOSING_DAY,
  MAX_DAY_CUTOFF_HOUR,
  MAX_MINUTES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_OPTIONS_PER_TREATMENT,
  MAX_TIER_MINIMUM,
  MAX_YEN,
} from '../limits';

export const yenSchema = z.int().min(0).max(MAX_YEN);
export const positiveYenSchema = z.int().min(1).max(MAX_YEN);
export const signedYenSchema = z.int().min(-MAX_YEN).max(MAX_YEN);
export const percentSchema = z.number().min(0).max(100).multipleOf(0.01);

export const minutesSchema = z.int().min(1).max(MAX_MINUTES);
export const extensionMinutesSchema = z.int().min(0).max(MAX_MINUTES);
export const tierMinimumSchema = z.int().min(1).max(MAX_TIER_MINIMUM);
export const dayCutoffHourSchema = z.int().min(0).max(MAX_DAY_CUTOFF_HOUR);
export const closingDaySchema = z.int().min(1).max(MAX_CLOSING_DAY);

// zod measures strings in code points, so an emoji or a rare kanji counts as one character.
export const nameSchema = z.string().regex(/\S/).max(MAX_NAME_LENGTH);
export const payeeSchema = z.string().max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);

/** A local date, YYYY-MM-DD. The limit on future dates needs a clock, so the forms apply it. */
export const dateSchema = z.iso.date();

/** YYYY-MM. */
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** A local time, HH:mm. */
export const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

export const timestampSchema = z.iso.datetime({ offset: true });

export const idSchema = z.string().min(1);
export const optionIdsSchema = z.array(idSchema).max(MAX_OPTIONS_PER_TREATMENT);
