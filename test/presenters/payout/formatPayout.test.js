import { checkPayout } from '../../../src/domain/reports/payout/payoutCheck';
import {
  describePayoutCheck,
  describeUncheckedDates,
} from '../../../src/presenters/payout/formatPayout';
import { formatYen } from '../../../src/utils/formatYen';
import { buildAppData, getScope } from '../../builders';

test.each([
  ['2026-10-01', 4500, 'mismatch', 'Paid ¥2,000 less than your records'],
  ['2026-10-01', 7000, 'mismatch', 'Paid ¥500 more than your records'],
  ['2026-10-01', 6500, 'match', 'Matches your records'],
  ['2026-10-01', 6000, 'match', 'Settled at a lower step. Steps add ¥500 to the month.'],
  ['2026-10', 6500, 'match', 'Matches your records'],
  ['2026-10', 6000, 'partialMatch', '¥500 added by steps is still owed'],
])(
  'describes %s after %i was received for a day of 6,000 + 500',
  (period, receivedYen, status, text) => {
    const appData = buildAppData({
      workplace: { payCycle: 'daily' },
      tiers: [{ minMonthlyNominations: 1, bonusPct: 5 }],
      treatments: [{ date: '2026-10-01', customerType: 'nominated' }],
      payouts: [{ period: '2026-10-01', receivedYen }],
    });
    const payoutCheck = checkPayout(appData, getScope(appData, period));
    expect(describePayoutCheck(payoutCheck, formatYen)).toEqual({ status, text });
  },
);

test('describeUncheckedDates names each date', () => {
  expect(describeUncheckedDates(['2026-10-01', '2026-10-05'])).toBe(
    '2 days not settled yet, and counted as unpaid: Thu 1, Mon 5',
  );
});
