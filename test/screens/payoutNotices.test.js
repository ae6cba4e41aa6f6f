import { appendRecords, buildAppData, changePaySettings } from '../builders';
import {
  expectLabels,
  expectText,
  fillFields,
  openDay,
  openTab,
  pressButtons,
  renderApp,
} from './support';

function buildTwoDailyPaidDays(receivedYenByDate) {
  return buildAppData({
    workplace: { payCycle: 'daily' },
    treatments: [{ date: '2026-10-21' }, { date: '2026-10-22' }],
    payouts: Object.entries(receivedYenByDate).map(([period, receivedYen]) => ({
      period,
      receivedYen,
    })),
  });
}

async function openMonthReport(appData) {
  await renderApp({ appData });
  await openTab('Reports');
}

test('a month with an unchecked day matches only so far', async () => {
  await openMonthReport(buildTwoDailyPaidDays({ '2026-10-21': 5000 }));

  expectText('Matches so far: 1 of 2 days checked');
});

test('differences that cancel out are not called a match', async () => {
  await openMonthReport(buildTwoDailyPaidDays({ '2026-10-21': 4000, '2026-10-22': 6000 }));

  expectText('The sum matches, but 2 days differ');
});

test('a treatment added to a checked day shows as due', async () => {
  const appData = buildTwoDailyPaidDays({ '2026-10-21': 5000, '2026-10-22': 5000 });

  await openMonthReport(appendRecords(appData, { treatments: [{ date: '2026-10-22' }] }));

  expectText('Matched when paid; ¥5,000 more is due now');
});

test('the month’s form names what was already paid by day', async () => {
  const appData = changePaySettings(buildTwoDailyPaidDays({ '2026-10-21': 5000 }), {
    payCycle: 'monthly',
  });
  await openMonthReport(appendRecords(appData, { treatments: [{}] }));

  await pressButtons('Enter amount');

  expectText('Enter the whole month, including the ¥5,000 already paid by day.');
});

test('a day whose fee exceeds its pay takes the amount paid to the salon', async () => {
  const workplace = { payCycle: 'daily', salonFeePerDayYen: 6000 };
  await renderApp({ appData: buildAppData({ workplace, treatments: [{}] }) });
  await openDay();

  await pressButtons('Enter amount');
  await fillFields({ 'Amount you paid the salon': '1500' });
  await pressButtons('Save');

  expectLabels('Difference, minus 500 yen');
});

test('paying the salon too much is stated as paying more', async () => {
  const workplace = { payCycle: 'daily', salonFeePerDayYen: 6000 };
  const payouts = [{ period: '2026-10-23', receivedYen: -1500 }];
  await renderApp({ appData: buildAppData({ workplace, treatments: [{}], payouts }) });

  await openDay();

  expectText('You paid the salon ¥500 more than your records');
});
