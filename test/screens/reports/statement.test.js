import { buildAppData } from '../../builders';
import { REFERENCE_FIXTURES } from '../../fixtures/referenceFixtures';
import {
  expectHeading,
  expectLabels,
  expectText,
  fillFields,
  listLabels,
  openTab,
  pickWorkplace,
  pressButtons,
  renderApp,
  renderStatement,
  selectRadio,
} from '../support';

describe('the statement of a month with salon rules', () => {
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
      expenses: [{}],
      payouts: [{ period: '2026-10', receivedYen: 11000 }],
    });
    ({ pdf } = await renderStatement(appData));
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

  test('is shared as a PDF with the same amount due, named for its workplace', async () => {
    await pressButtons('Share as PDF');

    expect(pdf.sharedPdfs).toEqual([
      {
        fileName: 'tedori-statement-2026-10-サロン檜.pdf',
        html: expect.stringContaining('¥11,571'),
      },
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

describe('a pay item', () => {
  const ROW_LABEL = 'Other pay, Mon, 5 Oct · Bonus, 10,000 yen';

  beforeEach(() => {
    const payItems = [{ date: '2026-10-05', withholdingYen: 1021, memo: 'Bonus' }];
    return renderStatement(buildAppData({ treatments: [{}], payItems }));
  });

  test('has a row, and is part of the statement’s lines', () => {
    expectLabels(ROW_LABEL, 'Other pay, 10,000 yen', 'Due from the salon, 13,979 yen');
  });

  test('is added from the statement', async () => {
    await pressButtons('Add other pay or a salon charge');
    await selectRadio(/^Salon charge/);
    await fillFields({ Amount: '3000' });
    await pressButtons('Save');

    expectLabels('Salon charges, minus 3,000 yen', 'Due from the salon, 10,979 yen');
  });

  test('returns to the statement after an edit', async () => {
    await pressButtons(ROW_LABEL, 'Save');

    expectHeading('Pay statement');
  });
});

describe.each(REFERENCE_FIXTURES)('$name', ({ appData, cases }) => {
  const MONTH_NAMES = { '2026-10': 'October', '2026-11': 'November', '2026-12': 'December' };
  const toSpokenYen = (amountYen) => `${amountYen.toLocaleString('en-US')} yen`;
  // The reference totals are those of calendar months.
  const workplaces = appData.workplaces.filter((workplace) => !workplace.closingDay);

  describe.each(workplaces)('at $name', ({ id, name }) => {
    const monthCases = cases.filter(
      (entry) => entry.workplaceId === id && MONTH_NAMES[entry.period],
    );

    test.each(monthCases)(
      'the statement of $period has the reference totals',
      async ({ period, totals }) => {
        await renderApp({ appData });
        await openTab('Reports');
        await pickWorkplace(name);
        await pressButtons(/, choose a month$/);
        await selectRadio(`${MONTH_NAMES[period]} 2026`);

        await pressButtons(/^Pay statement/);

        expectLabels(
          `Due from the salon, ${toSpokenYen(totals.takeHomeYen + totals.expensesYen)}`,
          // A fixture without salon rules has no incomeYen.
          `Total, ${toSpokenYen(totals.incomeYen ?? totals.commissionYen)}`,
        );
      },
    );
  });
});
