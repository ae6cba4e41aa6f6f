import {
  getPayPeriodRange,
  isPayoutPeriod,
  listPayPeriodDays,
} from '../../../src/domain/pay/payPeriods';
import { calculatePayPeriodTotals } from '../../../src/domain/pay/totals';
import { previewClosingDay } from '../../../src/domain/reports/payout/closingDayPreview';
import { appendRecords, buildAppData, createContext, getScope, getTotals } from '../../builders';

const DATES = ['2026-09-15', '2026-09-16', '2026-10-15', '2026-10-16', '2026-10-17'];

function buildWorkedDays(workplace) {
  return buildAppData({ workplace, treatments: DATES.map((date) => ({ date })) });
}

test.each([
  ['2026-10', null, '2026-10-01', '2026-10-31'],
  ['2026-10', 15, '2026-09-16', '2026-10-15'],
  ['2026-03', 28, '2026-03-01', '2026-03-28'],
  ['2028-03', 28, '2028-02-29', '2028-03-28'],
])('%s with a closingDay of %s runs from %s to %s', (month, closingDay, firstDate, lastDate) => {
  expect(getPayPeriodRange(month, closingDay)).toEqual({ firstDate, lastDate });
});

describe('with a closingDay of 15', () => {
  test.each([
    ['monthly', ['2026-09-16', '2026-10-15']],
    ['daily', ['2026-10-15', '2026-10-16', '2026-10-17']],
  ])('October covers the %s-paid dates %j', (payCycle, expectedDates) => {
    const appData = buildWorkedDays({ closingDay: 15, payCycle });
    const days = listPayPeriodDays(appData, getScope(appData, '2026-10'));
    expect(days.map((day) => day.date)).toEqual(expectedDates);
  });

  test('withholding is floored once over both calendar months', () => {
    const appData = buildWorkedDays({ closingDay: 15, withholdingOn: true });
    expect(calculatePayPeriodTotals(appData, getScope(appData, '2026-10')).withholdingYen).toBe(
      1021,
    );
  });

  test('totals stay on calendar months', () => {
    expect(getTotals(buildWorkedDays({ closingDay: 15 }), '2026-10').treatmentCount).toBe(3);
  });
});

test('previewClosingDay lists each payout whose difference would change', () => {
  const payouts = [
    { period: '2026-08', receivedYen: 0 },
    { period: '2026-10', receivedYen: 10000 },
  ];
  const appData = appendRecords(buildWorkedDays(), { payouts });
  const request = { workplaceId: appData.meta.activeWorkplaceId, closingDay: 15 };
  expect(previewClosingDay(appData, request, createContext())).toEqual([
    { period: '2026-10', beforeYen: -5000, afterYen: 0 },
  ]);
});

test.each([
  ['daily', '2026-10-23', true],
  ['daily', '2026-10-22', false],
  ['daily', '2026-10', false],
  ['monthly', '2026-10-23', false],
  ['monthly', '2026-10', true],
])(
  'after a %s-paid shift on 23 October, isPayoutPeriod for %s is %s',
  (payCycle, period, expected) => {
    const appData = buildAppData({ workplace: { payCycle }, treatments: [{}] });
    expect(isPayoutPeriod(appData, getScope(appData, period))).toBe(expected);
  },
);
