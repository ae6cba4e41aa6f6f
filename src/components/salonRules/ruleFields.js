// Factories for the fields of a salon rule's form. `schema` parses the field, and `toFormValue`
// gives its starting value.
import { z } from 'zod';

import { toInputText } from '../../utils/formatText';
import {
  minutesInput,
  optionalPercentInput,
  optionalYenInput,
  percentOrZeroInput,
  yenOrZeroInput,
} from '../forms/inputSchemas';

const NUMBER_KINDS = {
  yen: { schema: yenOrZeroInput, unit: 'yen', blankValue: 0 },
  optionalYen: { schema: optionalYenInput, unit: 'yen', blankValue: null },
  percent: { schema: percentOrZeroInput, unit: 'percent', blankValue: 0 },
  optionalPercent: { schema: optionalPercentInput, unit: 'percent', blankValue: null },
  minutes: { schema: minutesInput, unit: 'minutes', blankValue: null },
};

export function createNumberField(name, kind, label, placeholder = '0') {
  const { schema, unit, blankValue } = NUMBER_KINDS[kind];
  return {
    name,
    schema,
    toFormValue: (value) => toInputText(value, blankValue),
    props: { label, unit, placeholder },
  };
}

export function createChoiceField(name, label, choices, columnCount = 1) {
  return {
    name,
    schema: z.literal(choices.map((choice) => choice.value)),
    toFormValue: (value) => value,
    props: { label, choices, columnCount },
  };
}
