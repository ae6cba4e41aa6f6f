import { expectLabels, expectNoLabel, expectText, pressButtons } from '../support';
import { openDailyPaidDay } from '../support/openDailyPaidDay';

describe('an unchecked day of ¥5,000', () => {
  function openDayWithMonthPayout(receivedYen) {
    return openDailyPaidDay({ payouts: [{ period: '2026-10', receivedYen }] });
  }

  test('has nothing to settle once the month’s payout covers it', async () => {
    await openDayWithMonthPayout(5000);

    expectText('Covered by the month’s payment');
    expectNoLabel(/^(Settled|Hand to the salon)/);
  });

  test('says so when that payout was short', async () => {
    await openDayWithMonthPayout(4000);

    expectText('Counted in the month’s payment, which was ¥1,000 less than your records');
  });

  test('is still settled in one tap when the month’s payout is only a top-up', async () => {
    await openDayWithMonthPayout(500);

    expectLabels('Hand to the salon, 5,000 yen', 'Settled');
  });

  test('names the month’s payout in its form', async () => {
    await openDayWithMonthPayout(5000);

    await pressButtons('Enter a payment for the day');

    expectText('Enter only what was paid on the day. It adds to the ¥5,000 entered for October.');
  });
});

describe('a day that was ¥1,000 short, after a top-up of ¥1,000', () => {
  beforeEach(() =>
    openDailyPaidDay({
      payouts: [
        { period: '2026-10-23', receivedYen: 4000 },
        { period: '2026-10', receivedYen: 1000 },
      ],
    }),
  );

  test('is no longer called underpaid', () => {
    expectText('Paid ¥1,000 less that day. The month’s payment made up for it.');
    expectNoLabel(/^Underpaid/);
  });

  test('says so on the calendar', async () => {
    await pressButtons('Back');

    expectLabels(
      'Friday 23 October, take-home 5,000 yen, Paid 1,000 yen less that day. The month’s payment made up for it.',
    );
  });
});
