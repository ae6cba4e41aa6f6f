import { appendRecords, buildAppData, changePaySettings } from '../../builders';
import {
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  fillFields,
  pressButtons,
  renderStatement,
} from '../support';

const TOP_UP_LABEL = 'Enter a payment for the month';

function listPayouts(receivedYenByPeriod) {
  return Object.entries(receivedYenByPeriod).map(([period, receivedYen]) => ({
    period,
    receivedYen,
  }));
}

/** ¥5,000 is due for each of 21 and 22 October. */
function buildTwoDailyPaidDays(receivedYenByPeriod) {
  return buildAppData({
    workplace: { payCycle: 'daily' },
    treatments: [{ date: '2026-10-21' }, { date: '2026-10-22' }],
    payouts: listPayouts(receivedYenByPeriod),
  });
}

describe('under monthly pay', () => {
  beforeEach(() =>
    renderStatement(
      buildAppData({
        workplace: { withholdingOn: true },
        treatments: [{}, { date: '2026-10-05' }],
        expenses: [{}],
      }),
    ),
  );

  test('commission less withholding is expected, before expenses', async () => {
    await pressButtons('Same as expected');

    expectLabels('Received, 8,979 yen', 'Difference, 0 yen');
  });

  test('"Same as expected" can be undone', async () => {
    await pressButtons('Same as expected', 'Undo');

    expectNoLabel(/^Received/);
  });

  test('a short payment is stated in words', async () => {
    await pressButtons('Enter amount');
    await fillFields({ 'Amount received': '7979' });
    await pressButtons('Save');

    expectText('Paid ¥1,000 less than your records');
  });

  test('the form names no day as unchecked', async () => {
    await pressButtons('Enter amount');

    expectNoText(/not settled/);
  });
});

describe('under daily pay', () => {
  test('a month compares its checked days only', async () => {
    await renderStatement(buildTwoDailyPaidDays({ '2026-10-21': 4000 }));

    expectLabels('Due for checked days, 1 of 2 days, 5,000 yen', 'Difference, minus 1,000 yen');
  });

  test('a month with an unchecked day matches only so far', async () => {
    await renderStatement(buildTwoDailyPaidDays({ '2026-10-21': 5000 }));

    expectText('Matches so far: 1 of 2 days checked');
  });

  test('differences that cancel out are not called a match', async () => {
    await renderStatement(buildTwoDailyPaidDays({ '2026-10-21': 4000, '2026-10-22': 6000 }));

    expectText('The sum matches, but 2 days differ');
  });

  test('the month’s form names the unchecked days', async () => {
    await renderStatement(buildTwoDailyPaidDays({ '2026-10-21': 5000 }));

    await pressButtons(TOP_UP_LABEL);

    expectText('1 day not settled yet, and counted as unpaid: Thu 22');
  });
});

describe('three ¥6,000 nominations, paid ¥6,000, ¥3,000 and ¥6,500 as the third reaches +5%', () => {
  beforeEach(() => {
    const payouts = listPayouts({ '2026-10-01': 6000, '2026-10-02': 3000, '2026-10-03': 6500 });
    return renderStatement(
      buildAppData({
        workplace: { payCycle: 'daily' },
        tiers: [{ minMonthlyNominations: 3, bonusPct: 5 }],
        treatments: payouts.map(({ period }) => ({ date: period, customerType: 'nominated' })),
        payouts,
      }),
    );
  });

  test('leave ¥4,000 owed, of which steps added ¥500', () => {
    expectText('Paid ¥4,000 less than your records');
    expectLabels('Checked days, minus 3,500 yen', 'Added by steps, minus 500 yen');
  });

  test('are taken off what the month’s form expects', async () => {
    await pressButtons(TOP_UP_LABEL);

    expectLabels('Received by day, minus 15,500 yen', 'Still due, 4,000 yen');
  });

  test('match after a top-up of ¥4,000', async () => {
    await pressButtons(TOP_UP_LABEL);
    await fillFields({ 'Amount received': '4000' });
    await pressButtons('Save');

    expectText('Matches your records');
    expectLabels('Received, 19,500 yen');
  });
});

describe('a month that changed from daily to monthly pay', () => {
  function renderChangedMonth(receivedYenByPeriod) {
    const appData = changePaySettings(buildTwoDailyPaidDays(receivedYenByPeriod), {
      payCycle: 'monthly',
    });
    return renderStatement(appendRecords(appData, { treatments: [{}] }));
  }

  test('expects only what was not paid by day', async () => {
    await renderChangedMonth({ '2026-10-21': 5000, '2026-10-22': 5000 });

    await pressButtons('Same as expected');

    expectLabels('Paid for the month, 5,000 yen', 'Difference, 0 yen');
  });

  test('names an unchecked daily-paid day before "Same as expected" saves', async () => {
    await renderChangedMonth({ '2026-10-21': 5000 });

    await pressButtons('Same as expected');

    expectText('1 day not settled yet, and counted as unpaid: Thu 22');
  });
});

describe('with a closing day of 15', () => {
  const COVERAGE_TEXT = 'Covers 16 September to 15 October';
  const treatments = ['2026-09-15', '2026-09-16', '2026-10-15', '2026-10-16', '2026-10-17'].map(
    (date) => ({ date }),
  );

  function renderOctober(workplace) {
    return renderStatement(
      buildAppData({ workplace: { closingDay: 15, ...workplace }, treatments }),
    );
  }

  test('the statement covers 16 September to 15 October', async () => {
    await renderOctober();

    expectText(COVERAGE_TEXT);
    expectLabels('Due from Salon Hinoki, 10,000 yen');
  });

  test('withholding is floored once over those days', async () => {
    await renderOctober({ withholdingOn: true });

    expectLabels('Tax withheld, 10.21%, minus 1,021 yen');
  });

  test('the form covers the same dates', async () => {
    await renderOctober();

    await pressButtons('Enter amount');

    expectText(COVERAGE_TEXT);
    expectLabels('Due from the salon, 10,000 yen');
  });

  test('the PDF names the dates', async () => {
    const { pdf } = await renderOctober();

    await pressButtons('Share as PDF');

    expect(pdf.sharedPdfs[0].html).toContain(COVERAGE_TEXT);
  });

  test('daily-paid days stay in their calendar month', async () => {
    await renderOctober({ payCycle: 'daily' });

    expectNoText(/^Covers/);
    expectLabels('Due from Salon Hinoki, 15,000 yen');
  });

  test('a pay item added after it is dated within the statement', async () => {
    await renderOctober();

    await pressButtons('Add other pay or a salon charge');

    expectLabels('Date, Thu, 15 Oct');
  });
});
