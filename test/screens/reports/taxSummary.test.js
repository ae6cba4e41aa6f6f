import { appendWorkplace, buildAppData } from '../../builders';
import { REFERENCE_FIXTURES } from '../../fixtures/referenceFixtures';
import {
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectText,
  fillFields,
  listLabels,
  openYearReport,
  pressButtons,
  renderApp,
  restartApp,
  selectRadio,
} from '../support';

async function renderTaxSummary(appData, options) {
  const services = await renderApp({ appData, ...options });
  await openYearReport();
  await pressButtons(/^Tax summary/);
  return services;
}

describe('a year with salon rules', () => {
  const appData = appendWorkplace(
    buildAppData({
      workplace: {
        name: 'サロン檜',
        withholdingOn: true,
        dailyAllowanceYen: 500,
        salonFeePerDayYen: 1000,
      },
      treatments: [{}, { date: '2025-12-30', customerType: 'regular' }],
      payItems: [{ date: '2026-09-30', amountYen: 10000, withholdingYen: 1021 }],
      expenses: [
        { category: 'other', amountYen: 400, memo: 'Locker' },
        { category: 'fees', amountYen: 220 },
        { category: 'communication', amountYen: 8000, businessUsePct: 40 },
        { category: 'transport', amountYen: 100 },
      ],
    }),
    { treatments: [{}] },
  );
  let pdf;

  beforeEach(async () => {
    ({ pdf } = await renderTaxSummary(appData));
  });

  test('leads with income less expenses', () => {
    expectLabels('Income less expenses 差引金額, 15,580 yen');
  });

  test('lists the income of a payer, and then its tax withheld', () => {
    expect(listLabels(/^サロン檜/)).toEqual(['サロン檜, 15,500 yen', 'サロン檜, 1,582 yen']);
  });

  test('lists the accounts that were used, in the order of the forms', () => {
    expect(listLabels(/[費料], /)).toEqual([
      'Transport, 旅費交通費, 100 yen',
      'Phone, 通信費, 3,200 yen',
      'Fees, 支払手数料, 1,220 yen',
      'Other, 雑費, 400 yen',
    ]);
  });

  test.each([
    ['サロン檜, 15,500 yen', /3 records, 15,500 yen$/],
    ['Phone, 通信費, 3,200 yen', /^1 expense, minus 3,200 yen$/],
    ['Fees, 支払手数料, 1,220 yen', /2 records, minus 1,220 yen$/],
    ['October, 10,500 yen', /3 records, 10,500 yen$/],
  ])('the line "%s" opens records with the same total', async (lineLabel, totalPattern) => {
    await pressButtons(lineLabel);

    expect(listLabels(totalPattern)).toHaveLength(1);
  });

  test('the year picker shows another year', async () => {
    await pressButtons(/^Year, /);
    await selectRadio('2025');

    expectLabels('Income less expenses 差引金額, 6,500 yen');
  });

  test('is shared as a PDF with the same result', async () => {
    await pressButtons('Share as PDF');

    expect(pdf.sharedPdfs).toEqual([
      {
        fileName: 'tedori-tax-summary-2026-all-workplaces.pdf',
        html: expect.stringContaining('¥15,580'),
      },
    ]);
  });
});

test.each(REFERENCE_FIXTURES)('has the year totals of $name', async ({ appData, cases }) => {
  const { totals } = cases.find(({ period, workplaceId }) => period === '2026' && !workplaceId);
  const { commissionYen, incomeYen = commissionYen, withholdingYen } = totals;

  await renderTaxSummary(appData);

  expectLabels(
    `Total, ${incomeYen.toLocaleString('en-US')} yen`,
    `Total, ${withholdingYen.toLocaleString('en-US')} yen`,
  );
});

test('an empty year says so, and offers no file', async () => {
  await renderTaxSummary(buildAppData());

  expectText('No records in this period.');
  expectNoLabel(/Share as PDF|Export books/);
});

describe('what to look at before filing', () => {
  test('is absent when there is nothing', async () => {
    const appData = buildAppData({ treatments: [{ date: '2026-01-10' }] });

    await renderTaxSummary(appData, { now: new Date(2026, 1, 10, 12) });

    expectNoLabel(/^No income|no memo|or more/);
  });

  test('leads from months without income to their totals', async () => {
    await renderTaxSummary(buildAppData({ treatments: [{}] }));

    await pressButtons(/^No income from January to September/);

    expectHeading('Months before Tedori');
  });

  describe('after its "Other" expense was given a memo', () => {
    beforeEach(async () => {
      await renderTaxSummary(buildAppData({ expenses: [{ category: 'other' }] }));
      await pressButtons(/^1 “Other” expense has no memo/, /^Friday, 23 October, Other/);
      await fillFields({ Memo: 'Locker' });
      await pressButtons('Save');
    });

    test('the list says that none is left', () => {
      expectHeading('Every “Other” expense here has a memo');
    });

    test('the summary drops the row', async () => {
      await pressButtons('Back');

      expectHeading('Tax summary');
      expectNoLabel(/no memo/);
    });
  });

  test('leads to the items of ¥100,000 or more', async () => {
    await renderTaxSummary(buildAppData({ expenses: [{}, { amountYen: 100000 }] }));

    await pressButtons(/^1 item of ¥100,000 or more/);

    expect(listLabels(/^Friday, /)).toEqual([expect.stringContaining('100,000 yen')]);
  });
});

describe('the calendar card', () => {
  const CARD_LABEL = /^Your 2026 tax summary/;
  const FEBRUARY = new Date(2027, 1, 10, 12);
  const appData = buildAppData({ treatments: [{}] });

  test('opens last year’s summary in February', async () => {
    await renderApp({ appData, now: FEBRUARY });

    await pressButtons(CARD_LABEL);

    expectLabels('Income less expenses 差引金額, 5,000 yen');
  });

  test('is gone on 16 March', async () => {
    await renderApp({ appData, now: new Date(2027, 2, 16, 12) });

    expectNoLabel(CARD_LABEL);
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderApp({ appData, now: FEBRUARY });

    await pressButtons('Dismiss tax summary reminder');
    await restartApp(services);

    expectNoLabel(CARD_LABEL);
  });

  test('returns a year after it was dismissed', async () => {
    await renderApp({ appData, now: FEBRUARY, preferences: { filingCardDismissedYear: '2025' } });

    expect(listLabels(CARD_LABEL)).toHaveLength(1);
  });
});
