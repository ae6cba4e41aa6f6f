import { updateMenuItem } from '../../../src/domain/edits/menu';
import {
  listCommissionByCourse,
  listExpensesByCategory,
  listTakeHomeByWorkplace,
} from '../../../src/presenters/reports/breakdownRows';
import { sumBy } from '../../../src/utils/arrays';
import { appendWorkplace, buildAppData, getScope } from '../../builders';
import { REFERENCE_FIXTURES } from '../../fixtures/referenceFixtures';

const appData = buildAppData({
  courses: [{}, { name: 'Long 120', minutes: 120, priceYen: 20000 }],
  treatments: [{}, {}, { courseName: 'Long 120', customerType: 'regular' }],
  expenses: [{ amountYen: 300 }, { amountYen: 400 }, { category: 'clothing', amountYen: 4200 }],
});
const scope = getScope(appData, '2026-10');

test('commission by course lists the largest first', () => {
  expect(listCommissionByCourse(appData, scope)).toMatchObject([
    { label: 'Long 120', detail: '120 min · 1 treatment', amountYen: 14000 },
    { label: 'Standard 60', detail: '60 min · 2 treatments', amountYen: 10000 },
  ]);
});

test('commission by course keeps the logged name of a renamed course', () => {
  const request = { collectionName: 'courses', id: appData.courses[1].id, fields: { name: 'New' } };
  expect(listCommissionByCourse(updateMenuItem(appData, request), scope)[0].label).toBe('Long 120');
});

test('expenses by category lists the used categories, largest first', () => {
  expect(listExpensesByCategory(appData, scope)).toEqual([
    { key: 'clothing', label: 'Clothing', detail: '(1 expense)', amountYen: 4200 },
    { key: 'transport', label: 'Transport', detail: '(2 expenses)', amountYen: 700 },
  ]);
});

test('equal amounts are ordered by label, not by entry', () => {
  const tiedAppData = buildAppData({ expenses: [{ category: 'supplies' }, { category: 'other' }] });
  const rows = listExpensesByCategory(tiedAppData, getScope(tiedAppData, '2026-10'));
  expect(rows.map((row) => row.label)).toEqual(['Other', 'Supplies']);
});

test('take-home by workplace includes a negative one', () => {
  const nextAppData = appendWorkplace(appData, { expenses: [{ amountYen: 800 }] });
  expect(listTakeHomeByWorkplace(nextAppData, { ...scope, workplaceId: null })).toMatchObject([
    { label: 'Salon Hinoki', detail: '(3 treatments)', amountYen: 19100 },
    { label: 'ほぐし処 みどり', detail: '(0 treatments)', amountYen: -800 },
  ]);
});

describe.each(REFERENCE_FIXTURES)('in every period of $name', (fixture) => {
  test.each([
    ['courses', 'commissionYen', listCommissionByCourse],
    ['categories', 'expensesYen', listExpensesByCategory],
    ['workplaces', 'takeHomeYen', listTakeHomeByWorkplace],
  ])('the %s add up to %s', (_, totalName, listRows) => {
    const sums = fixture.cases.map((caseScope) =>
      sumBy(listRows(fixture.appData, caseScope), (row) => row.amountYen),
    );
    expect(sums).toEqual(fixture.cases.map(({ totals }) => totals[totalName]));
  });
});
