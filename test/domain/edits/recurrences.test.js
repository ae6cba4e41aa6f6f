import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { deleteExpense, saveExpense } from '../../../src/domain/edits/expenses';
import { deleteRecurrence, resolveOccurrences } from '../../../src/domain/edits/recurrences';
import { deleteWorkplace } from '../../../src/domain/edits/workplaces';
import { findDueOccurrences } from '../../../src/domain/reports/calendar/dueOccurrences';
import { appendWorkplace, buildAppData, createContext } from '../../builders';

const PHONE_BILL = {
  date: '2026-08-05',
  category: 'communication',
  amountYen: 8000,
  businessUsePct: 40,
  payee: 'さくらモバイル',
  isRecurring: true,
};

function resolveMonth(appData, month, fields) {
  const recurrenceId = appData.recurrences[0].id;
  return resolveOccurrences(appData, [{ recurrenceId, month, ...fields }], createContext());
}

function editExpense(appData, expenseIndex, fields) {
  return saveExpense(appData, { ...appData.expenses[expenseIndex], ...fields }, createContext());
}

function listDueValues(appData, fieldName) {
  return findDueOccurrences(appData, '2026-10-23').occurrences.map((due) => due[fieldName]);
}

const withAugust = buildAppData({ expenses: [PHONE_BILL] });
const withSeptember = resolveMonth(withAugust, '2026-09');

describe('resolveOccurrences', () => {
  test('copies an expense to the same day of the month', () => {
    expect(withSeptember.expenses[1]).toMatchObject({
      date: '2026-09-05',
      category: 'communication',
      amountYen: 8000,
      businessUsePct: 40,
      payee: 'さくらモバイル',
    });
  });

  test('copies a pay item with its withholding', () => {
    const payItems = [{ date: '2026-08-31', withholdingYen: 1021, isRecurring: true }];

    expect(resolveMonth(buildAppData({ payItems }), '2026-09').payItems[1]).toMatchObject({
      date: '2026-09-30',
      kind: 'otherIncome',
      amountYen: 10000,
      withholdingYen: 1021,
    });
  });

  test('ignores a month that is already resolved', () => {
    expect(resolveMonth(withSeptember, '2026-09').expenses).toHaveLength(2);
  });

  test('skipping a month adds no record', () => {
    expect(resolveMonth(withAugust, '2026-10', { shouldSkip: true }).expenses).toHaveLength(1);
  });

  test('skipping a month leaves an earlier one due', () => {
    const appData = resolveMonth(withAugust, '2026-10', { shouldSkip: true });

    expect(listDueValues(appData, 'month')).toEqual(['2026-09']);
  });

  test.each([
    [false, 8000],
    [true, 9100],
  ])(
    'with shouldKeepAmounts %s, the month after a correction is %i',
    (shouldKeepAmounts, expectedYen) => {
      const amounts = { amountYen: 9100 };
      const appData = resolveMonth(withAugust, '2026-09', { amounts, shouldKeepAmounts });

      expect(listDueValues(appData, 'amountYen')).toEqual([expectedYen]);
    },
  );
});

describe('a record of a recurrence', () => {
  test('is not due again after it is deleted', () => {
    const appData = deleteExpense(withSeptember, withSeptember.expenses[1].id);

    expect(listDueValues(appData, 'month')).toEqual(['2026-10']);
  });

  test('is not due again after it is moved to another month', () => {
    const appData = editExpense(withSeptember, 1, { date: '2026-10-01' });

    expect(listDueValues(appData, 'date')).toEqual(['2026-10-05']);
  });

  test('passes its edits to later months with shouldUpdateRecurrence', () => {
    const appData = editExpense(withSeptember, 1, {
      businessUsePct: 50,
      shouldUpdateRecurrence: true,
    });

    expect(listDueValues(appData, 'businessUsePct')).toEqual([50]);
  });

  test('changes alone without shouldUpdateRecurrence', () => {
    const appData = editExpense(withSeptember, 1, { businessUsePct: 50 });

    expect(listDueValues(appData, 'businessUsePct')).toEqual([40]);
  });

  test('passes its edits to later months while it is the only one', () => {
    const appData = editExpense(withAugust, 0, { amountYen: 9100 });

    expect(listDueValues(appData, 'amountYen')).toEqual([9100, 9100]);
  });

  test('is deleted together with the recurrence while it is the only one', () => {
    expect(deleteExpense(withAugust, withAugust.expenses[0].id).recurrences).toEqual([]);
  });

  test('moves the start with its date while it is the only one', () => {
    const appData = editExpense(withAugust, 0, { date: '2026-09-10' });

    expect(listDueValues(appData, 'date')).toEqual(['2026-10-10']);
  });

  test('starts no second recurrence when it is saved again', () => {
    expect(editExpense(withSeptember, 0, { isRecurring: true }).recurrences).toHaveLength(1);
  });

  test('deletes the recurrence when isRecurring is turned off', () => {
    expect(editExpense(withSeptember, 0, { isRecurring: false }).recurrences).toEqual([]);
  });
});

describe('a deleted recurrence', () => {
  const appData = deleteRecurrence(withSeptember, withSeptember.recurrences[0].id);

  test('leaves its records', () => {
    expect(appData.expenses).toHaveLength(2);
  });

  test('does not offer the months that it added when it is started again', () => {
    const restartedAppData = editExpense(appData, 0, { isRecurring: true });

    expect(listDueValues(restartedAppData, 'month')).toEqual(['2026-10']);
  });
});

test('a backup keeps the recurrence and its resolved months', () => {
  const restoredAppData = parseBackup(serializeBackup(withSeptember));

  expect(listDueValues(restoredAppData, 'month')).toEqual(['2026-10']);
});

test('a backup whose recurrence withholds more than its amount is refused', () => {
  const appData = buildAppData({ payItems: [{ isRecurring: true }] });
  const [recurrence] = appData.recurrences;
  const recurrences = [{ ...recurrence, entry: { ...recurrence.entry, withholdingYen: 10001 } }];
  const text = JSON.stringify({ ...JSON.parse(serializeBackup(appData)), recurrences });

  expect(() => parseBackup(text)).toThrow('excessive_withholding at recurrences.0');
});

test('deleting a workplace deletes its recurrences', () => {
  const appData = appendWorkplace(withAugust);

  expect(deleteWorkplace(appData, appData.meta.activeWorkplaceId).recurrences).toEqual([]);
});
