import { screen } from '@testing-library/react-native';

import { buildAppData } from '../../builders';
import {
  expectHeading,
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  getRadio,
  listTreatmentLabels,
  loadStoredAppData,
  pressButtons,
  pressButtonTwice,
  renderApp,
  selectRadio,
} from '../support';
import { openDailyPaidDay } from '../support/openDailyPaidDay';

async function enterPayout(text) {
  await pressButtons('Another amount');
  await fillFields({ 'Amount received': text });
  await pressButtons('Save');
}

describe('Settle up', () => {
  test('shows the cash to hand to the salon', async () => {
    await openDailyPaidDay({
      workplace: { salonFeePerDayYen: 2000 },
      courses: [{ priceYen: 16000 }],
      treatments: [{}, { paymentMethod: 'card' }],
    });

    expectLabels(
      'Cash from customers, 16,000 yen',
      'You keep, 14,000 yen',
      'Hand to the salon, 2,000 yen',
    );
  });

  test('shows what the salon owes after a bill paid partly by card', async () => {
    await openDailyPaidDay({ treatments: [{ paymentMethod: 'split', cardSalesYen: 8000 }] });

    expectLabels('Cash from customers, 2,000 yen', 'The salon owes you, 3,000 yen');
  });

  test('is absent under monthly pay', async () => {
    await openDailyPaidDay({ workplace: { payCycle: 'monthly' } });

    expectNoText(/Settle up|Hand to the salon/);
  });

  test('takes one tap', async () => {
    await openDailyPaidDay();

    await pressButtons('Settled');

    expectLabels('You kept, 5,000 yen', 'Handed to the salon, 5,000 yen');
    expectText('Matches your records');
  });

  test('can be undone', async () => {
    await openDailyPaidDay();

    await pressButtons('Settled', 'Undo');

    expectLabels('Hand to the salon, 5,000 yen', 'Settled');
  });

  test('covers a shift from 20:00 to 03:00 across a month’s end', async () => {
    const appData = buildAppData({
      workplace: { payCycle: 'daily', dayCutoffHour: 5 },
      treatments: [{ date: '2026-10-31', startTime: '20:00' }],
    });
    const { pickTime } = await renderApp({ appData, now: new Date(2026, 10, 1, 3, 10) });
    pickTime.setPickedTime('02:00');

    await pressButtons('Add treatment', /^Start time, /, 'Save');

    expectHeading('Saturday, 31 October');
    expect(listTreatmentLabels()).toEqual([
      '20:00, Standard 60, Walk-in, 5,000 yen',
      '02:00, Standard 60, Walk-in, 5,000 yen',
    ]);
    expectLabels('You keep, 10,000 yen');
  });
});

describe('another amount', () => {
  test.each([
    ['4000', 'Paid ¥1,000 less than your records', 'Underpaid, 1,000 yen'],
    ['5500', 'Paid ¥500 more than your records', 'Overpaid, 500 yen'],
  ])('of %s is described in words', async (text, expectedMessage, expectedHeadline) => {
    await openDailyPaidDay();

    await enterPayout(text);

    expectText(expectedMessage);
    expectLabels(expectedHeadline);
  });

  test('is compared while it is typed', async () => {
    await openDailyPaidDay();
    await pressButtons('Another amount');

    await fillFields({ 'Amount received': '4000' });

    expectText('Paid ¥1,000 less than your records');
  });

  test('says how much cash it leaves for the salon', async () => {
    await openDailyPaidDay();
    await pressButtons('Another amount');

    await fillFields({ 'Amount received': '4000' });

    expectText('That leaves ¥6,000 of the customers’ ¥10,000 for the salon.');
  });

  test('cannot be blank', async () => {
    await openDailyPaidDay();

    await pressButtons('Another amount', 'Save');

    expectText('Enter an amount.');
  });

  test('can be corrected, which removes the calendar’s mark', async () => {
    await openDailyPaidDay({ receivedYen: 4000 });

    await pressButtons('Edit amount received', 'Same as expected', 'Back');

    expectLabels('Friday 23 October, take-home 5,000 yen');
  });

  test('is saved once by a double tap on "Same as expected"', async () => {
    await openDailyPaidDay({ receivedYen: 4000 });
    await pressButtons('Edit amount received');

    await pressButtonTwice('Same as expected');

    expectHeading('Friday, 23 October');
  });

  test('can be removed', async () => {
    await openDailyPaidDay({ receivedYen: 4000 });

    await pressButtons('Edit amount received', 'Remove payout');

    expectLabels('Settled');
  });

  test('ends the Undo of an earlier toast', async () => {
    await openDailyPaidDay();
    await pressButtons('Add Standard 60 · Walk-in');

    await enterPayout('9000');

    // That Undo would remove the payout, not the treatment that its toast names.
    expect(screen.root).not.toHaveTextContent(/Standard 60 added.*Undo/);
  });

  test('stays in view after the day’s last treatment is deleted', async () => {
    await openDailyPaidDay({ treatments: [], receivedYen: 5000 });

    expectText('Paid ¥5,000 more than your records');
  });
});

describe('the direction', () => {
  // The fee leaves −¥1,000 due.
  const workplace = { salonFeePerDayYen: 6000 };

  test('starts from the sign of what is due', async () => {
    await openDailyPaidDay({ workplace });

    await pressButtons('Another amount');

    expect(getRadio('Paid to the salon')).toBeChecked();
  });

  test('stays that of what is due when a payout of 0 is edited', async () => {
    const services = await openDailyPaidDay({ workplace, receivedYen: 0 });

    await pressButtons('Edit amount received');
    await fillFields({ 'Amount you paid the salon': '1000' });
    await pressButtons('Save');

    expect((await loadStoredAppData(services)).payouts).toMatchObject([{ receivedYen: -1000 }]);
  });

  test('can be switched', async () => {
    await openDailyPaidDay({ workplace, receivedYen: -1000 });

    await pressButtons('Edit amount received');
    await selectRadio('Received');
    await pressButtons('Save');

    expectText('Paid ¥2,000 more than your records');
  });

  test('words too large a payment to the salon as paying more', async () => {
    await openDailyPaidDay({ workplace, receivedYen: -1500 });

    expectText('You paid the salon ¥500 more than your records');
  });
});
