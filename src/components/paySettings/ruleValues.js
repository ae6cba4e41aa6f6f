// Converts between the values of a salon rule's `fields` and those of its form.
import { z } from 'zod';

import { applyRuleDefaults } from '../../domain/pay/payTerms';
import { getDayCutoffHour } from '../../domain/times';
import { SALON_RULES } from '../../presenters/paySettings/settings';
import { toInputText } from '../../utils/formatText';
import { pickKeys } from '../../utils/objects';
import {
  minutesInput,
  optionalYenInput,
  percentOrZeroInput,
  yenOrZeroInput,
} from '../forms/inputSchemas';

/** The kinds of field that are typed. A 'choice' or a 'time' is picked, so it is always valid. */
export const NUMBER_KINDS = {
  yen: { schema: yenOrZeroInput, unit: 'yen', blankValue: 0 },
  optionalYen: { schema: optionalYenInput, unit: 'yen', blankValue: null },
  percent: { schema: percentOrZeroInput, unit: 'percent', blankValue: 0 },
  minutes: { schema: minutesInput, unit: 'minutes', blankValue: null },
};

function listFieldNames(rule) {
  return rule.fields.map((field) => field.name);
}

function mapFields(fields, getValue) {
  return Object.fromEntries(fields.map((field) => [field.name, getValue(field)]));
}

/** Returns the value of every rule's fields at `workplace`. */
export function getRuleValues(workplace) {
  const values = { ...applyRuleDefaults(workplace), dayCutoffHour: getDayCutoffHour(workplace) };
  return pickKeys(values, Object.values(SALON_RULES).flatMap(listFieldNames));
}

export function getOffValues(rule) {
  return pickKeys(getRuleValues({}), listFieldNames(rule));
}

export function toRuleFormValues(fields, terms) {
  return mapFields(fields, ({ name, kind }) =>
    kind in NUMBER_KINDS ? toInputText(terms[name], NUMBER_KINDS[kind].blankValue) : terms[name],
  );
}

export function createRuleFormSchema(fields) {
  const shape = mapFields(fields, ({ kind }) => NUMBER_KINDS[kind]?.schema ?? z.any());
  return z.object(shape).superRefine((values, context) => {
    for (const { name, getError } of fields) {
      const message = getError?.(values);
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  });
}
