// Parses the draft's values to the `fields` of savePaySettings, with one schema for each card. A schema
// holds only the inputs that are shown, so a hidden one can never block Save.
import { z } from 'zod';

import { listRateUses } from '../../domain/pay/payScheme';
import {
  optionalPercentInput,
  optionalYenInput,
  percentInput,
  yenInput,
} from '../forms/inputSchemas';
import { allowStoredName, createWorkplaceNameInput } from '../forms/nameInputs';
import { getFixedPayInput } from '../menu/fixedPayValues';
import { createTiersSchema } from './tierValues';

export const ratesSchema = z.object({
  rateFreePct: percentInput,
  rateNominatedPct: percentInput,
  rateRegularPct: percentInput,
});

const hourlyRateSchema = z.object({ hourlyRateYen: yenInput });

const nominationSchema = z.object({
  nominationFeeYen: yenInput,
  nominationFeeSharePct: percentInput,
  regularFeeYen: optionalYenInput,
  regularFeeSharePct: optionalPercentInput,
});

const withholdingRateSchema = z.object({ withholdingPct: percentInput });

function createFixedPaySchema({ isPayByType }) {
  const rowInput = z.object({ courseId: z.string(), fixedPayYen: getFixedPayInput(isPayByType) });
  return z.object({ fixedPayRows: z.array(rowInput) }).transform(({ fixedPayRows }) => ({
    fixedPayByCourseId: Object.fromEntries(
      fixedPayRows.map((row) => [row.courseId, row.fixedPayYen]),
    ),
  }));
}

/** Returns true while the base rates affect pay, which is when the form shows them. */
export function areRatesUsed({ payScheme, rules }) {
  return payScheme === 'fixed' ? listRateUses(rules).length > 0 : payScheme !== 'hourly';
}

function listInputSchemas(values) {
  return [
    values.payScheme === 'hourly' && hourlyRateSchema,
    values.payScheme === 'fixed' && createFixedPaySchema(values),
    areRatesUsed(values) && ratesSchema,
    nominationSchema,
    createTiersSchema(values),
    values.withholdingOn && withholdingRateSchema,
  ].filter(Boolean);
}

/** Returns the fields that are chosen rather than typed, and so are always valid. */
function getChosenFields(values) {
  const { payScheme, fixedPayCourseIds, payCycle, closingDay, withholdingOn, rules } = values;
  return {
    ...rules,
    payMethod: payScheme === 'hourly' ? 'hourly' : 'salesShare',
    ...(payScheme === 'share' && {
      fixedPayByCourseId: Object.fromEntries(fixedPayCourseIds.map((id) => [id, null])),
    }),
    payCycle,
    ...(payCycle === 'monthly' && { closingDay }),
    withholdingOn,
  };
}

export function createPayDraftSchema(values, { appData, workplace }) {
  const otherWorkplaces = appData.workplaces.filter(({ id }) => id !== workplace.id);
  const nameInput = allowStoredName(createWorkplaceNameInput(otherWorkplaces), {
    name: values.name,
    storedName: workplace.name,
  });
  return listInputSchemas(values)
    .reduce((schema, inputSchema) => schema.and(inputSchema), z.object({ name: nameInput }))
    .transform((fields) => ({ ...getChosenFields(values), ...fields }));
}

/** Returns `{ fields, isComplete }`. `fields` leaves out each card that has an invalid input. */
export function parseValidFields(values) {
  const results = listInputSchemas(values).map((schema) => schema.safeParse(values));
  return {
    fields: Object.assign(getChosenFields(values), ...results.map((result) => result.data)),
    isComplete: results.every((result) => result.success),
  };
}
