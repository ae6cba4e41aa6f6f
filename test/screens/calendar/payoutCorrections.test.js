import {
  expectLabels,
  expectNoLabel,
  expectText,
  logTreatment,
  openTab,
  pressButtons,
} from '../support';
import { openDailyPaidDay } from '../support/openDailyPaidDay';

describe('a forgotten ¥6,000 treatment', () => {
  describe('after ¥14,000 was received for ¥15,000', () => {
    beforeEach(async () => {
      await openDailyPaidDay({ treatments: [{}, {}, {}], receivedYen: 14000 });
      await logTreatment('Nominated');
    });

    test('leaves the day ¥7,000 short', () => {
      expectText('Paid ¥7,000 less than your records');
    });

    test('is ¥7,000 short on the calendar', async () => {
      await pressButtons('Back');

      expectLabels(
        'Friday 23 October, take-home 21,000 yen, Paid 7,000 yen less than your records',
      );
    });

    test('is ¥7,000 short on the report', async () => {
      await pressButtons('Back');
      await openTab('Reports');

      expectLabels('Payout check, Paid ¥7,000 less');
    });
  });

  test('marks a day that was paid in full', async () => {
    await openDailyPaidDay({ treatments: [{}, {}, {}], receivedYen: 15000 });

    await logTreatment('Nominated');
    await pressButtons('Back');

    expectLabels('Friday 23 October, take-home 21,000 yen, Paid 6,000 yen less than your records');
  });

  test('makes ¥12,000 received for ¥6,000 a match', async () => {
    await openDailyPaidDay({ treatments: [{ customerType: 'nominated' }], receivedYen: 12000 });

    await logTreatment('Nominated');

    expectText('Matches your records');
  });
});

describe('a tier that is reached after a day was settled', () => {
  beforeEach(async () => {
    await openDailyPaidDay({
      tiers: [{ minMonthlyNominations: 2, bonusPct: 5 }],
      treatments: [{ date: '2026-10-22', customerType: 'nominated' }],
      payouts: [{ period: '2026-10-22', receivedYen: 6000 }],
    });
    await logTreatment('Nominated');
  });

  test('leaves that day settled', async () => {
    await pressButtons('Previous day');

    expectText('Settled at a lower step. Steps add ¥500 to the month.');
    expectNoLabel(/^Underpaid/);
  });

  test('puts no mark on the calendar', async () => {
    await pressButtons('Back');

    expectLabels('Thursday 22 October, take-home 6,500 yen');
  });
});
