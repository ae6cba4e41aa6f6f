import { buildSettlement } from '../../../src/presenters/day/settlement';
import { buildAppData, getScope } from '../../builders';

/** One daily-paid ¥10,000 treatment, of which ¥7,000 is commission. */
function listLines({ workplace, paymentMethod = 'cash', payouts }) {
  const appData = buildAppData({
    workplace: { payCycle: 'daily', ...workplace },
    treatments: [{ customerType: 'regular', paymentMethod }],
    payouts,
  });
  const { lines } = buildSettlement(appData, getScope(appData, '2026-10-23'));
  return lines.map(({ label, amountYen }) => [label, amountYen]);
}

test('subtracts the pay from larger cash sales', () => {
  expect(listLines({})).toEqual([
    ['Cash from customers', 10000],
    ['You keep', 7000],
    ['Hand to the salon', 3000],
  ]);
});

test('subtracts smaller cash sales from the pay', () => {
  expect(listLines({ paymentMethod: 'card' })).toEqual([
    ['Your pay', 7000],
    ['Cash from customers', 0],
    ['The salon owes you', 7000],
  ]);
});

test('adds fees beyond the pay to the cash', () => {
  expect(listLines({ workplace: { salonFeePerDayYen: 8000 } }).slice(1)).toEqual([
    ['Fees beyond your pay', 1000],
    ['Hand to the salon', 11000],
  ]);
});

test('says that the salon has paid once the payout matches', () => {
  const payouts = [{ period: '2026-10-23', receivedYen: 7000 }];
  expect(listLines({ paymentMethod: 'card', payouts }).at(-1)).toEqual([
    'The salon paid you',
    7000,
  ]);
});
