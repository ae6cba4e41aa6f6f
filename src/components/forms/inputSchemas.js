import { z } from 'zod';

import { getMaxRecordDate } from '../../domain/dates';
import {
  dateSchema,
  extensionMinutesSchema,
  minutesSchema,
  nameSchema,
  noteSchema,
  optionIdsSchema,
  payeeSchema,
  percentSchema,
  positiveYenSchema,
  tierMinimumSchema,
  timeSchema,
  yenSchema,
} from '../../domain/document/schemas/fieldSchemas';
import { FUTURE_DATE_MESSAGE } from '../../presenters/messages';
import { formatInteger } from '../../utils/formatText';

// Number() alone would also accept '1e3', '0x10' and 'Infinity'.
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;
const THOUSANDS_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

// Separators, controls, lone marks, fillers such as U+200B and U+3164, and the blank braille cell.
const INVISIBLE_TEXT_PATTERN = /^[\p{Z}\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]+$/u;

// A format without a decimalMessage accepts decimals.
const YEN_FORMAT = {
  unitPattern: /^¥\s*|\s*円$/g,
  noun: 'an amount',
  blankMessage: 'Enter an amount.',
  syntaxMessage: 'Use digits only, like 12000.',
  commaMessage: 'Check the commas, or leave them out.',
  decimalMessage: 'Yen amounts have no decimals.',
};

const PERCENT_FORMAT = {
  unitPattern: /^\+|\s*%$/g,
  noun: 'a rate',
  blankMessage: 'Enter a rate.',
  syntaxMessage: 'Use digits only, like 52.5.',
  commaMessage: 'Use a point for decimals, like 52.5.',
};

const MINUTES_FORMAT = {
  unitPattern: /\s*(分|min)$/,
  noun: 'minutes',
  blankMessage: 'Enter the minutes.',
  syntaxMessage: 'Use digits only, like 60.',
  commaMessage: 'Leave out the comma.',
  decimalMessage: 'Enter whole minutes.',
};

const COUNT_FORMAT = {
  unitPattern: /\s*[本回]$/,
  noun: 'a number',
  blankMessage: 'Enter a number.',
  syntaxMessage: 'Use digits only, like 10.',
  commaMessage: 'Leave out the comma.',
  decimalMessage: 'Enter a whole number.',
};

/** Returns { value } or { message }. The range is left to the field schema. */
function parseNumberText(text, format) {
  // NFKC turns the full-width digits and signs of a Japanese keyboard into ASCII.
  const numberText = text.normalize('NFKC').replace(format.unitPattern, '');
  const ungroupedText = numberText.replaceAll(',', '');
  if (!DECIMAL_PATTERN.test(ungroupedText)) {
    return { message: numberText === '' ? format.blankMessage : format.syntaxMessage };
  }
  if (numberText.includes(',') && !THOUSANDS_PATTERN.test(numberText)) {
    return { message: format.commaMessage };
  }
  // Checked on the text, because '12.000' would otherwise pass as the integer 12.
  if (format.decimalMessage && numberText.includes('.')) {
    return { message: format.decimalMessage };
  }
  // Adding 0 turns -0 into 0.
  return { value: Number(ungroupedText) + 0 };
}

/** Returns a schema that accepts what `fieldSchema` does, and words an issue by `getMessage`. */
function addMessages(fieldSchema, getMessage) {
  return z.any().check(({ value, issues }) => {
    const issue = fieldSchema.safeParse(value).error?.issues[0];
    if (issue) issues.push({ code: 'custom', message: getMessage(issue), input: value });
  });
}

function describeNumberIssue(issue, format, { minValue, maxValue }) {
  if (issue.code === 'not_multiple_of') return 'Use at most 2 decimal places.';
  return `Enter ${format.noun} from ${formatInteger(minValue)} to ${formatInteger(maxValue)}.`;
}

/** Returns a schema from typed text to a number. Blank text is refused unless blankValue is set. */
function createNumberInput(format, fieldSchema, { blankValue } = {}) {
  return z
    .string(format.blankMessage)
    .trim()
    .transform((text, context) => {
      if (text === '' && blankValue !== undefined) {
        return blankValue;
      }
      const { value, message } = parseNumberText(text, format);
      if (message) {
        context.issues.push({ code: 'custom', message, input: text });
        return z.NEVER;
      }
      return value;
    })
    .pipe(
      addMessages(fieldSchema.nullable(), (issue) =>
        describeNumberIssue(issue, format, fieldSchema),
      ),
    );
}

function describeTextIssue({ code, maximum }) {
  return code === 'too_big' ? `Use ${maximum} characters or fewer.` : 'Enter a name.';
}

export const nameInput = z
  .string()
  .trim()
  .pipe(addMessages(nameSchema, describeTextIssue))
  .refine(
    (name) => !INVISIBLE_TEXT_PATTERN.test(name),
    'This name has only invisible characters. Enter one that shows.',
  );
export const payeeInput = z.string().trim().pipe(addMessages(payeeSchema, describeTextIssue));
export const noteInput = z.string().trim().pipe(addMessages(noteSchema, describeTextIssue));

export const dateInput = addMessages(dateSchema, () => 'Choose a date that exists.');
export const timeInput = addMessages(timeSchema, () => 'Choose a time from 00:00 to 23:59.');
export const optionIdsInput = addMessages(
  optionIdsSchema,
  ({ maximum }) => `Choose at most ${maximum} options.`,
);

/** The limit applies to a date that the user picks, not to the `storedDate` of an edited record. */
export function createRecordDateInput({ now, storedDate }) {
  const maxDate = getMaxRecordDate(now);
  return dateInput.refine((date) => date <= maxDate || date === storedDate, FUTURE_DATE_MESSAGE);
}

export const yenInput = createNumberInput(YEN_FORMAT, yenSchema);
export const positiveYenInput = createNumberInput(YEN_FORMAT, positiveYenSchema);
export const yenOrZeroInput = createNumberInput(YEN_FORMAT, yenSchema, { blankValue: 0 });
export const optionalYenInput = createNumberInput(YEN_FORMAT, yenSchema, {
  blankValue: null,
});

export const percentInput = createNumberInput(PERCENT_FORMAT, percentSchema);
export const percentOrZeroInput = createNumberInput(PERCENT_FORMAT, percentSchema, {
  blankValue: 0,
});
export const optionalPercentInput = createNumberInput(PERCENT_FORMAT, percentSchema, {
  blankValue: null,
});

export const minutesInput = createNumberInput(MINUTES_FORMAT, minutesSchema);
export const extensionMinutesInput = createNumberInput(MINUTES_FORMAT, extensionMinutesSchema, {
  blankValue: 0,
});

export const tierMinimumInput = createNumberInput(COUNT_FORMAT, tierMinimumSchema);
