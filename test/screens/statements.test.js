import { buildAppData } from '../builders';
import { REFERENCE_FIXTURES } from '../fixtures/referenceFixtures';
import {
  expectHeading,
  expectLabels,
  expectText,
  listLabels,
  openTab,
  openYearReport,
  pickWorkplace,
  pressButtons,
  renderApp,
  selectRadio,
} from './support';

describe('a month with salon rules', () => {
  let pdf;

  beforeEach(async () => {
    const appData = buildAppData({
      workplace: {
        name: 'サロン檜',
        nominationFeeYen: 2000,
        withholdingOn: true,
        dailyAllowanceYen: 500,
        salonFeePerDayYen: 1000,
      },
      options: [{}],
      treatments: [{ note: '肩こり' }, { customerType: 'nominated', optionNames: ['Hot stone'] }],
      expenses: [
        { category: 'transport', amountYen: 100 },
        { category: 'supplies', amountYen: 200 },
        { category: 'clothing', amountYen: 300 },
        { category: 'other', amountYen: 400 },
      ],
      payouts: [{ period: '2026-10', receivedYen: 11000 }],
    });
    ({ pdf } = await renderApp({ appData }));
  });

  describe('the pay statement', () => {
    beforeEach(async () => {
      await openTab('Reports');
      await pressButtons(/^Pay statement/);
    });

    test('lists earnings, deductions, what is due, what was received and the difference', () => {
      expect(listLabels(/ yen$/)).toEqual([
        'Due from サロン檜, 11,571 yen',
        'Courses, 2, 11,000 yen',
        'Options, 1, 500 yen',
        'Nomination fees, 1, 2,000 yen',
        'Transport allowance, 500 yen',
        'Total, 14,000 yen',
        'Tax withheld, 10.21%, minus 1,429 yen',
        'Salon fee, minus 1,000 yen',
        'Due from the salon, 11,571 yen',
        'Received, 11,000 yen',
        'Difference, minus 571 yen',
      ]);
    });

    test('is shared as a PDF with the same amount due', async () => {
      await pressButtons('Share as PDF');

      expect(pdf.sharedPdfs).toEqual([
        { fileName: 'tedori-statement-2026-10.pdf', html: expect.stringContaining('¥11,571') },
      ]);
    });

    test('keeps treatment notes out of the PDF', async () => {
      await pressButtons('Share as PDF');

      expect(pdf.sharedPdfs[0].html).not.toContain('肩こり');
    });

    test('shows an error when the PDF cannot be made', async () => {
      jest.spyOn(pdf, 'sharePdf').mockRejectedValue(new Error('No space left on device'));

      await pressButtons('Share as PDF');

      expectText('Could not create the file, try again');
    });
  });

  describe('the tax summary', () => {
    beforeEach(async () => {
      await openYearReport();
      await pressButtons(/^Tax summary/);
    });

    test('lists income and tax withheld under their Japanese names', () => {
      expectHeading('Income 収入金額');
      expectHeading('Tax withheld 源泉徴収税額');
      expect(listLabels(/^サロン檜/)).toEqual(['サロン檜, 14,000 yen', 'サロン檜, 1,429 yen']);
    });

    test('lists expenses by account', () => {
      expectLabels(
        'Transport, 旅費交通費, 100 yen',
        'Supplies, 消耗品費, 200 yen',
        'Clothing, 衣装費, 300 yen',
        'Salon fees, 支払手数料, 1,000 yen',
        'Other, 雑費, 400 yen',
      );
    });

    test('deducts expenses from income', () => {
      expectLabels('Income less expenses 差引金額, 12,000 yen');
    });

    test('is shared as a PDF with the same result', async () => {
      await pressButtons('Share as PDF');

      expect(pdf.sharedPdfs).toEqual([
        { fileName: 'tedori-tax-summary-2026.pdf', html: expect.stringContaining('¥12,000') },
      ]);
    });
  });
});

describe.each(REFERENCE_FIXTURES)('$name', ({ appData, cases }) => {
  const MONTH_NAMES = { '2026-10': 'October', '2026-11': 'November', '2026-12': 'December' };

  /** Returns a reference total as a screen reader speaks it. */
  function getExpectedAmount(period, workplaceId, totalName) {
    const { totals } = cases.find(
      (entry) => entry.period === period && entry.workplaceId === workplaceId,
    );
    // The basic fixture has no salon rules, so it omits the totals that they introduce.
    const defaults = {
      incomeYen: totals.commissionYen,
      expectedPayoutYen: totals.commissionYen - totals.withholdingYen,
    };
    return `${(totals[totalName] ?? defaults[totalName]).toLocaleString('en-US')} yen`;
  }

  beforeEach(() => renderApp({ appData }));

  describe.each(appData.workplaces)('at $name', ({ id, name }) => {
    test.each(Object.entries(MONTH_NAMES))(
      'the statement of %s equals the report',
      async (month, monthName) => {
        const dueLabel = `Due from the salon, ${getExpectedAmount(month, id, 'expectedPayoutYen')}`;
        await openTab('Reports');
        await pickWorkplace(name);
        await pressButtons(/, choose a month$/);
        await selectRadio(`${monthName} 2026`);
        expectLabels(dueLabel, `Take-home, ${getExpectedAmount(month, id, 'takeHomeYen')}`);

        await pressButtons(/^Pay statement/);

        expectLabels(dueLabel, `Total, ${getExpectedAmount(month, id, 'incomeYen')}`);
      },
    );
  });

  test('the tax summary has the totals of the year report', async () => {
    const withholdingText = getExpectedAmount('2026', null, 'withholdingYen');
    await openYearReport();
    await pickWorkplace('All workplaces');
    expect(listLabels(/^Tax withheld/)).toEqual([
      expect.stringContaining(`minus ${withholdingText}`),
    ]);

    await pressButtons(/^Tax summary/);

    expectLabels(
      `Total, ${getExpectedAmount('2026', null, 'incomeYen')}`,
      `Total, ${withholdingText}`,
    );
  });

  test('the tax summary has the figures of each workplace and each month', async () => {
    await openYearReport();

    await pressButtons(/^Tax summary/);

    for (const { id, name } of appData.workplaces) {
      expectLabels(
        `${name}, ${getExpectedAmount('2026', id, 'incomeYen')}`,
        `${name}, ${getExpectedAmount('2026', id, 'withholdingYen')}`,
      );
    }
    for (const [month, monthName] of Object.entries(MONTH_NAMES)) {
      expectLabels(`${monthName}, ${getExpectedAmount(month, null, 'incomeYen')}`);
    }
  });
});
