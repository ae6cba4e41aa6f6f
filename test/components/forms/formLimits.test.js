// The limits that depend on other fields or on the clock. Those of single fields are tested with
// their schemas.
import { createExpenseFormSchema } from '../../../src/components/expense/expenseFormSchema';
import { createTreatmentFormSchema } from '../../../src/components/treatment/treatmentFormSchema';
import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { buildAppData, buildTreatmentDraft } from '../../builders';
import { DEFAULT_NOW } from '../../fakes/createFakeClock';

const appData = buildAppData({ options: Array(21).fill({}) });

function listInvalidFields(schema, values) {
  return schema.safeParse(values).error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

function validateTreatment(fields, storedDate) {
  const values = buildTreatmentDraft(appData, {
    extensionMinutes: '',
    paymentMethod: 'cash',
    note: '',
    discountYen: '',
    adjustmentKind: 'bonus',
    adjustmentAmountYen: '',
    ...fields,
  });
  return listInvalidFields(
    createTreatmentFormSchema({ appData, now: DEFAULT_NOW, storedDate }),
    values,
  );
}

function validateExpense(fields, storedDate) {
  const workplaceId = appData.meta.activeWorkplaceId;
  const values = {
    workplaceId,
    amountYen: '500',
    category: 'other',
    memo: '',
    payee: '',
    businessUsePct: '',
    isRecurring: false,
    shouldUpdateRecurrence: false,
    ...fields,
  };
  return listInvalidFields(createExpenseFormSchema({ now: DEFAULT_NOW, storedDate }), values);
}

describe.each([
  ['a treatment', validateTreatment],
  ['an expense', validateExpense],
])('the date of %s', (_, validateRecord) => {
  test('may be one year ahead', () => {
    expect(validateRecord({ date: '2027-10-23' })).toEqual([]);
  });

  test('may not be more than one year ahead', () => {
    expect(validateRecord({ date: '2027-10-24' })).toEqual(['date']);
  });

  test('may stay further ahead when it is already stored', () => {
    expect(validateRecord({ date: '2030-01-01' }, '2030-01-01')).toEqual([]);
  });
});

test.each([
  [20, []],
  [21, ['optionIds']],
])('a treatment has at most 20 options: %i', (optionCount, expectedFields) => {
  const optionIds = appData.options.slice(0, optionCount).map((option) => option.id);
  expect(validateTreatment({ optionIds })).toEqual(expectedFields);
});

test.each([
  ['10000', []],
  ['10001', ['discountYen']],
])('a discount is at most the course price: %s', (discountYen, expectedFields) => {
  expect(validateTreatment({ discountYen })).toEqual(expectedFields);
});

test.each([
  ['5000', []],
  ['5001', ['adjustmentAmountYen']],
])('a penalty is at most the commission: %s', (adjustmentAmountYen, expectedFields) => {
  expect(validateTreatment({ adjustmentKind: 'penalty', adjustmentAmountYen })).toEqual(
    expectedFields,
  );
});

test('computed amounts above the typed maximum survive a backup', () => {
  const largeAppData = buildAppData({
    workplace: { payMethod: 'hourly', hourlyRateYen: 9999999, withholdingOn: true },
    courses: [{ minutes: 600 }],
    treatments: [{ extensionMinutes: 600 }],
    payouts: [{ period: '2026-10', receivedYen: 179579983 }],
  });
  expect(parseBackup(serializeBackup(largeAppData))).toMatchObject({
    treatments: [{ commissionYen: 199999980 }],
    payouts: [{ receivedYen: 179579983 }],
  });
});
