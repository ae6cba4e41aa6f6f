import { z } from 'zod';

import {
  MAX_DAY_CUTOFF_HOUR,
  MAX_MINUTES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_OPTIONS_PER_TREATMENT,
  MAX_TIER_MINIMUM,
  MAX_YEN,
} from '../limits';

function createIntegerSchema(noun, minimum, maximum) {
  const [minimumText, maximumText] = [minimum, maximum].map((limit) =>
    limit.toLocaleString('en-US'),
  );
  return z.int(`Enter ${noun} from ${minimumText} to ${maximumText}.`).min(minimum).max(maximum);
}

export const yenSchema = createIntegerSchema('an amount', 0, MAX_YEN);
export const positiveYenSchema = createIntegerSchema('an amount', 1, MAX_YEN);
export const signedYenSchema = createIntegerSchema('an amount', -MAX_YEN, MAX_YEN);

export const minutesSchema = createIntegerSchema('minutes', 1, MAX_MINUTES);
export const extensionMinutesSchema = createIntegerSchema('minutes', 0, MAX_MINUTES);
export const tierMinimumSchema = createIntegerSchema('a number', 1, MAX_TIER_MINIMUM);
export const dayCutoffHourSchema = createIntegerSchema('an hour', 0, MAX_DAY_CUTOFF_HOUR);

export const percentSchema = z
  .number('Enter a rate from 0 to 100.')
  .min(0)
  .max(100)
  .multipleOf(0.01, 'Use at most 2 decimal places.');

// zod measures strings in code points, so an emoji or a rare kanji counts as one character.
export const nameSchema = z
  .string('Enter a name.')
  .regex(/\S/)
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export const noteSchema = z
  .string()
  .max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`);

/** A local date, YYYY-MM-DD. The limit on future dates needs a clock, so the forms apply it. */
export const dateSchema = z.iso.date('Choose a date that exists.');

/** YYYY-MM. */
export const monthSchema = z.string('Choose a month.').regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** A local time, HH:mm. */
export const timeSchema = z.iso.time({
  precision: z.TimePrecision.Minute,
  error: 'Choose a time from 00:00 to 23:59.',
});

export const timestampSchema = z.iso.datetime({ offset: true });

export const idSchema = z.string().min(1);

export const optionIdsSchema = z
  .array(idSchema)
  .max(MAX_OPTIONS_PER_TREATMENT, `Choose at most ${MAX_OPTIONS_PER_TREATMENT} options.`);
