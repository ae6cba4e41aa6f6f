import { z } from 'zod';

import {
  extensionMinutesSchema,
  minutesSchema,
  nameSchema,
  noteSchema,
  percentSchema,
  positiveYenSchema,
  tierMinimumSchema,
  yenSchema,
} from '../../domain/document/schemas/fieldSchemas';

// Number() alone would also accept '1e3', '0x10' and 'Infinity'.
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;
const THOUSANDS_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

// A format without a decimalMessage accepts decimals.
const YEN_FORMAT = {
  unitPattern: /^¥\s*|\s*円$/g,
  blankMessage: 'Enter an amount.',
  syntaxMessage: 'Use digits only, like 12000.',
  commaMessage: 'Check the commas, or leave them out.',
  decimalMessage: 'Yen amounts have no decimals.',
};

const PERCENT_FORMAT = {
  unitPattern: /^\+|\s*%$/g,
  blankMessage: 'Enter a rate.',
  syntaxMessage: 'Use digits only, like 52.5.',
  commaMessage: 'Use a point for decimals, like 52.5.',
};

const MINUTES_FORMAT = {
  unitPattern: /\s*(分|min)$/,
  blankMessage: 'Enter the minutes.',
  syntaxMessage: 'Use digits only, like 60.',
  commaMessage: 'Leave out the comma.',
  decimalMessage: 'Enter whole minutes.',
};

const COUNT_FORMAT = {
  unitPattern: /\s*[本回]$/,
  blankMessage: 'Enter a number of nominations.',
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
    .pipe(fieldSchema);
}

export const nameInput = z.string().trim().pipe(nameSchema);
export const noteInput = z.string().trim().pipe(noteSchema);

export const yenInput = createNumberInput(YEN_FORMAT, yenSchema);
export const positiveYenInput = createNumberInput(YEN_FORMAT, positiveYenSchema);
export const yenOrZeroInput = createNumberInput(YEN_FORMAT, yenSchema, { blankValue: 0 });
export const optionalYenInput = createNumberInput(YEN_FORMAT, yenSchema.nullable(), {
  blankValue: null,
});

export const percentInput = createNumberInput(PERCENT_FORMAT, percentSchema);
export const percentOrZeroInput = createNumberInput(PERCENT_FORMAT, percentSchema, {
  blankValue: 0,
});
export const optionalPercentInput = createNumberInput(PERCENT_FORMAT, percentSchema.nullable(), {
  blankValue: null,
});

export const minutesInput = createNumberInput(MINUTES_FORMAT, minutesSchema);
export const extensionMinutesInput = createNumberInput(MINUTES_FORMAT, extensionMinutesSchema, {
  blankValue: 0,
});

export const tierMinimumInput = createNumberInput(COUNT_FORMAT, tierMinimumSchema);
