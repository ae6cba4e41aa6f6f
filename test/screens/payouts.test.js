import { screen } from '@testing-library/react-native';

import { buildAppData } from '../builders';
import {
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  fillFields,
  listTreatmentLabels,
  openDay,
  openTab,
  pressButtons,
  renderApp,
  toggleSwitch,
} from './support';

const DAILY_PAY = { payCycle: 'daily' };

async function openToday(description) {
  await renderApp({ appData: buildAppData(description) });
  await openDay();
}

async function enterPayout(text) {
  await pressButtons('Enter amount');
  await fillFields({ 'Amount received': text });
  await pressButtons('Save');
}

describe('"I worked, no customers"', () => {
  const SWITCH_PATTERN = /^I worked, no customers/;
  const workplace = { dailyGuaranteeYen: 8000, dailyAllowanceYen: 500, salonFeePerDayYen: 1000 };

  test('earns the guarantee and the allowance, with no salon fee', async () => {
    await openToday({ workplace });

    await toggleSwitch(SWITCH_PATTERN);

    expectLabels('Take-home, 8,500 yen');
  });

  test('can be turned off again', async () => {
    await openToday({ workplace, attendances: [{}] });

    await toggleSwitch(SWITCH_PATTERN);

    expectLabels('Take-home, 0 yen');
  });

  test.each([
    ['without a guarantee or an allowance', {}],
    ['on a day with a treatment', { workplace, treatments: [{}] }],
  ])('is not offered %s', async (_description, description) => {
    await openToday(description);

    expectNoLabel(SWITCH_PATTERN);
  });
});

describe('under daily pay', () => {
  const WORKED_DAY = { workplace: DAILY_PAY, treatments: [{}] };
  const SHORT_DAY = { ...WORKED_DAY, payouts: [{ period: '2026-10-23', receivedYen: 4000 }] };

  test('Day detail shows the cash to hand to the salon', async () => {
    await openToday({
      workplace: { ...DAILY_PAY, salonFeePerDayYen: 2000 },
      courses: [{ priceYen: 16000 }],
      treatments: [{}, { paymentMethod: 'card' }],
    });

    expectLabels('Cash from customers, 16,000 yen', 'Hand to the salon, 2,000 yen');
  });

  test('Day detail shows what the salon owes after card payments', async () => {
    await openToday({ workplace: DAILY_PAY, treatments: [{ paymentMethod: 'card' }] });

    expectLabels('The salon owes you, 5,000 yen');
  });

  test('"Same as expected" checks the day in one tap', async () => {
    await openToday(WORKED_DAY);

    await pressButtons('Same as expected');

    expectLabels('Received, 5,000 yen');
    expectText('Matches your records');
  });

  test.each([
    ['4000', 'Paid ¥1,000 less than your records'],
    ['5500', 'Paid ¥500 more than your records'],
  ])('a payout of %s is described in words', async (text, expectedMessage) => {
    await openToday(WORKED_DAY);

    await enterPayout(text);

    expectText(expectedMessage);
  });

  test('the calendar marks a difference and keeps the day’s take-home', async () => {
    await renderApp({ appData: buildAppData(SHORT_DAY) });

    expectLabels('Friday 23 October, take-home 5,000 yen, Paid 1,000 yen less than your records');
  });

  test('correcting the amount removes the mark', async () => {
    await openToday(SHORT_DAY);

    await pressButtons('Edit amount received');
    await fillFields({ 'Amount received': '5000' });
    await pressButtons('Save', 'Back');

    expectLabels('Friday 23 October, take-home 5,000 yen');
  });

  test('a payout can be removed', async () => {
    await openToday(SHORT_DAY);

    await pressButtons('Edit amount received', 'Remove payout');

    expectLabels('Same as expected');
  });

  test('the Undo of an earlier toast ends when a payout is entered', async () => {
    await openToday(WORKED_DAY);
    await pressButtons('Add Standard 60 · Walk-in');

    await enterPayout('9000');

    // That Undo would remove the payout, not the treatment that its toast names.
    expect(screen.root).not.toHaveTextContent(/Standard 60 added.*Undo/);
  });

  test('the month report compares only the checked days, and counts them', async () => {
    await renderApp({
      appData: buildAppData({ ...SHORT_DAY, treatments: [{ date: '2026-10-05' }, {}] }),
    });

    await openTab('Reports');

    expectLabels('Due when paid, 1 of 2 days checked, 5,000 yen', 'Difference, minus 1,000 yen');
    expectNoLabel('Same as expected');
  });

  test('a tier that is reached later does not mark a settled day as short', async () => {
    await openToday({
      workplace: DAILY_PAY,
      tiers: [{ minMonthlyNominations: 2, bonusPct: 5 }],
      treatments: [{ date: '2026-10-05', customerType: 'nominated' }],
      payouts: [{ period: '2026-10-05', receivedYen: 6000 }],
    });

    await pressButtons('Add treatment', 'Save', 'Back');

    expectLabels('Monday 5 October, take-home 6,500 yen');
    await openTab('Reports');
    expectLabels('Changed since payout, 500 yen', 'Difference, 0 yen');
  });

  test('a shift from 20:00 to 03:00 across a month’s end is one payout', async () => {
    const appData = buildAppData({
      workplace: { ...DAILY_PAY, dayCutoffHour: 5 },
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
    expectLabels('Due from the salon, 10,000 yen');
  });
});

describe('under monthly pay', () => {
  beforeEach(() =>
    renderApp({
      appData: buildAppData({
        workplace: { withholdingOn: true },
        treatments: [{}, { date: '2026-10-05' }],
        expenses: [{}],
      }),
    }),
  );

  test('Day detail has no payout check and no cash section', async () => {
    await openDay();

    expectNoText(/Payout check|Hand to the salon/);
  });

  test('the month report expects commission less withholding, before expenses', async () => {
    await openTab('Reports');

    await pressButtons('Same as expected');

    expectLabels('Received, 8,979 yen', 'Difference, 0 yen');
  });

  test('"Same as expected" can be undone', async () => {
    await openTab('Reports');

    await pressButtons('Same as expected', 'Undo');

    expectNoLabel(/^Received/);
  });

  test('the calendar states the month’s difference', async () => {
    await openTab('Reports');
    await enterPayout('7979');

    await openTab('Calendar');

    expectText('Paid ¥1,000 less than your records');
  });
});
