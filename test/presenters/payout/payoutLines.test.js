import { listPayoutLines } from '../../../src/presenters/payout/payoutLines';
import { buildAppData, getScope } from '../../builders';

/** Two daily-paid nominations. The second reaches +5%, so ¥6,500 is due for each. */
function listLinesAfter(receivedYenByPeriod) {
  const appData = buildAppData({
    workplace: { payCycle: 'daily' },
    tiers: [{ minMonthlyNominations: 2, bonusPct: 5 }],
    treatments: ['2026-10-01', '2026-10-02'].map((date) => ({ date, customerType: 'nominated' })),
    payouts: Object.entries(receivedYenByPeriod).map(([period, receivedYen]) => ({
      period,
      receivedYen,
    })),
  });
  return listPayoutLines(appData, getScope(appData, '2026-10'));
}

test('has only the amount due before any payout', () => {
  expect(listLinesAfter({})).toMatchObject([{ label: 'Due from the salon', amountYen: 13000 }]);
});

test('compares only the checked days without a payout for the month', () => {
  expect(listLinesAfter({ '2026-10-01': 4000 })).toMatchObject([
    { label: 'Due from the salon', amountYen: 13000 },
    { label: 'Due for checked days', detail: '1 of 2 days', amountYen: 6500 },
    { label: 'Received', amountYen: 4000 },
    { label: 'Difference', amountYen: -2500 },
  ]);
});

test('splits the difference into the days and what tiers added', () => {
  expect(listLinesAfter({ '2026-10-01': 6000, '2026-10-02': 3000 }).slice(2)).toMatchObject([
    { label: 'Difference', amountYen: -4000 },
    { label: 'Checked days', amountYen: -3500 },
    { label: 'Added by steps', amountYen: -500 },
  ]);
});

test('counts unchecked days once the month has a payout', () => {
  expect(listLinesAfter({ '2026-10-01': 6000, '2026-10': 500 })).toMatchObject([
    { label: 'Due from the salon', amountYen: 13000 },
    { label: 'Received', amountYen: 6500 },
    { label: 'Difference', amountYen: -6500 },
    { label: 'Added by steps', amountYen: -500 },
    { label: 'Other days', amountYen: -6500 },
    { label: 'Paid for the month', amountYen: 500 },
  ]);
});
