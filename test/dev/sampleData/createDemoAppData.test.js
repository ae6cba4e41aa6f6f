import { createDemoAppData } from '../../../dev/sampleData/createDemoAppData';
import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { getActiveWorkplace } from '../../../src/domain/edits/workplaces';
import { getDay, listDays } from '../../../src/domain/pay/days';
import { findDueOccurrences } from '../../../src/domain/reports/calendar/dueOccurrences';
import { calculateTierProgress } from '../../../src/domain/reports/calendar/tierProgress';
import { checkPayout } from '../../../src/domain/reports/payout/payoutCheck';
import { getByName, getLedger, getScope } from '../../builders';
import { DEFAULT_NOW } from '../../fakes/createFakeClock';

const appData = createDemoAppData(DEFAULT_NOW);
const hinokiId = getByName(appData.workplaces, 'Salon Hinoki').id;
const midoriId = getByName(appData.workplaces, 'ほぐし処 みどり').id;

test('is a valid backup', () => {
  expect(parseBackup(serializeBackup(appData))).toEqual(appData);
});

test('is the same on every call', () => {
  expect(serializeBackup(createDemoAppData(DEFAULT_NOW))).toBe(serializeBackup(appData));
});

test('opens on Salon Hinoki', () => {
  expect(getActiveWorkplace(appData).name).toBe('Salon Hinoki');
});

test('covers the two years up to today', () => {
  expect(appData.treatments[0].date).toMatch(/^2024-10/);
  expect(appData.treatments.at(-1).date).toBe('2026-10-23');
});

test.each(['treatments', 'expenses', 'attendances'])('lists %s in date order', (collectionName) => {
  const dates = appData[collectionName].map((record) => record.date);
  expect(dates).toEqual([...dates].sort());
});

test('has three treatments and an expense today', () => {
  const day = getDay(appData, { date: '2026-10-23', workplaceId: hinokiId });
  expect([day.treatments.length, day.expenses.length]).toEqual([3, 1]);
});

test('ends on the previous date during a shift past midnight', () => {
  const { treatments } = createDemoAppData(new Date(2026, 10, 1, 2, 0));
  expect(treatments.at(-1).date).toBe('2026-10-31');
});

test.each([
  ['2026-10', DEFAULT_NOW],
  ['2027-01', new Date(2027, 0, 1, 9, 0)],
])('leaves %s at most five nominations short of a tier', (month, now) => {
  const demoAppData = createDemoAppData(now);
  const workplaceId = demoAppData.meta.activeWorkplaceId;
  const { nextTier } = calculateTierProgress(demoAppData, { period: month, workplaceId });
  expect(nextTier.remainingMeasure).toBeLessThanOrEqual(5);
});

test('uses the salon rules at Salon Hinoki', () => {
  const ledger = getLedger(appData, getScope(appData, '2026'));
  const lines = [...ledger.earningLines, ...ledger.supplementLines, ...ledger.deductionLines];
  expect(lines.map((line) => line.label)).toEqual([
    'Courses',
    'Fixed-pay courses',
    'Extensions',
    'Options',
    'Nomination fees',
    'Regular fees',
    'Late-night bonuses',
    'Discounts',
    'Bonuses',
    'Penalties',
    'Minimum guarantee',
    'Transport allowance',
    'Rounding',
    'Tax withheld',
    'Salon fee',
    'Salon charges',
  ]);
});

test('has only other pay beside commission at the hourly workplace', () => {
  const ledger = getLedger(appData, { period: '2026', workplaceId: midoriId });
  expect(ledger.supplementLines.map((line) => line.label)).toEqual(['Other pay']);
});

test('has days with only an expense', () => {
  const days = listDays(appData, getScope(appData, '2026'));
  expect(days).toContainEqual(expect.objectContaining({ payTerms: null }));
});

test('has this month’s phone bill due', () => {
  expect(findDueOccurrences(appData, '2026-10-23').occurrences).toMatchObject([
    { category: 'communication', month: '2026-10' },
  ]);
});

test('has a short payout this month', () => {
  expect(checkPayout(appData, getScope(appData, '2026-10')).differenceYen).toBeLessThan(0);
});

test('checks the hourly workplace by month', () => {
  expect(
    checkPayout(appData, { period: '2026-09', workplaceId: midoriId }).monthPayout,
  ).toMatchObject({ period: '2026-09' });
});
