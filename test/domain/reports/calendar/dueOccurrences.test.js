import { archiveWorkplace } from '../../../../src/domain/edits/workplaces';
import {
  findDueOccurrences,
  getNextOccurrenceDate,
} from '../../../../src/domain/reports/calendar/dueOccurrences';
import { appendWorkplace, buildAppData } from '../../../builders';

const TODAY = '2026-10-23';
const RENT = { category: 'rent', amountYen: 30000, memo: '201号室' };

function buildRentSince(date, otherExpenses = []) {
  return buildAppData({ expenses: [{ ...RENT, date, isRecurring: true }, ...otherExpenses] });
}

function listDueDates(appData, today) {
  return findDueOccurrences(appData, today).occurrences.map((occurrence) => occurrence.date);
}

test('an occurrence is due on its date', () => {
  expect(listDueDates(buildRentSince('2026-09-23'), TODAY)).toEqual(['2026-10-23']);
});

test('an occurrence is not due on the day before its date', () => {
  expect(listDueDates(buildRentSince('2026-09-24'), TODAY)).toEqual([]);
});

test('nothing is due with the clock years before startDate', () => {
  expect(listDueDates(buildRentSince('2026-09-23'), '2020-01-01')).toEqual([]);
});

test('the 31st becomes the last day of each shorter month', () => {
  expect(listDueDates(buildRentSince('2023-12-31'), '2024-04-30')).toEqual([
    '2024-01-31',
    '2024-02-29',
    '2024-03-31',
    '2024-04-30',
  ]);
});

test('lists the oldest twelve, and counts all', () => {
  const { occurrences, dueCount } = findDueOccurrences(buildRentSince('2025-01-05'), TODAY);

  expect([occurrences.at(-1).date, dueCount]).toEqual(['2026-01-05', 21]);
});

test('nothing is due at an archived workplace', () => {
  const appData = appendWorkplace(buildRentSince('2026-09-05'));
  const archivedAppData = archiveWorkplace(appData, appData.meta.activeWorkplaceId);

  expect(listDueDates(archivedAppData, TODAY)).toEqual([]);
});

describe('duplicateDate', () => {
  function findLastDuplicateDate(fields) {
    const appData = buildRentSince('2026-09-05', [{ ...RENT, date: '2026-10-01', ...fields }]);
    return findDueOccurrences(appData, TODAY).occurrences.at(-1).duplicateDate;
  }

  test.each([
    ['an equal record', {}],
    ['an equal record without a memo', { memo: '' }],
    ['a record with its memo and a similar amount', { amountYen: RENT.amountYen + 230 }],
    ['an equal recurrence', { date: '2026-09-01', isRecurring: true }],
  ])('is the date of %s in that month', (_description, fields) => {
    expect(findLastDuplicateDate(fields)).toBe('2026-10-01');
  });

  test.each([
    ['amount', { amountYen: 5000 }],
    ['amount and no memo', { amountYen: RENT.amountYen + 230, memo: '' }],
    ['category', { category: 'fees' }],
    ['memo', { memo: '305号室' }],
    ['month', { date: '2026-09-30' }],
  ])('is undefined beside a record with another %s', (_description, fields) => {
    expect(findLastDuplicateDate(fields)).toBeUndefined();
  });
});

test('getNextOccurrenceDate passes over resolved months', () => {
  const recurrence = { startDate: '2026-08-31', resolvedMonths: ['2026-08', '2026-10', '2026-09'] };

  expect(getNextOccurrenceDate(recurrence)).toBe('2026-11-30');
});
