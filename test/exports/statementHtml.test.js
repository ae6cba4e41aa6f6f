import { listDates } from '../../src/domain/dates';
import { buildStatementHtml } from '../../src/exports/statementHtml';
import { buildAppData, getScope } from '../builders';
import { listTableRows } from './pdf/listTableRows';

const treatments = [{ date: '2026-10-01' }, { date: '2026-10-02' }];

function buildOctoberHtml(description) {
  const appData = buildAppData(description);
  return buildStatementHtml(appData, getScope(appData, '2026-10'));
}

/** A ledger row has only a label and an amount. */
function listDayTableRows(html) {
  return listTableRows(html).filter((cells) => cells.length > 2);
}

test('names the workplace and the month', () => {
  const html = buildOctoberHtml({ treatments });
  expect(html).toContain('Due from Salon Hinoki');
  expect(html).toContain('<title>Pay statement, October 2026</title>');
});

test('has the lines of the statement', () => {
  const html = buildOctoberHtml({ workplace: { withholdingOn: true }, treatments });
  expect(listTableRows(html).slice(0, 4)).toEqual([
    ['Courses 2', '¥10,000'],
    ['Total', '¥10,000'],
    ['Tax withheld 10.21%', '−¥1,021'],
    ['Due from the salon', '¥8,979'],
  ]);
});

test.each([
  [8000, '<p class="badge warning">Paid ¥2,000 less than your records</p>'],
  [10000, '<p class="badge">Matches your records</p>'],
])('states the result of receiving %i in words', (receivedYen, expectedHtml) => {
  const payouts = [{ period: '2026-10', receivedYen }];
  expect(buildOctoberHtml({ treatments, payouts })).toContain(expectedHtml);
});

describe('the table by day', () => {
  test('has no column for a rule that is off', () => {
    expect(listDayTableRows(buildOctoberHtml({ treatments }))).toEqual([
      ['Date', 'Treatments', 'Gross sales', 'Commission', 'Due'],
      ['Thu 1', '1', '10,000', '5,000', '5,000'],
      ['Fri 2', '1', '10,000', '5,000', '5,000'],
      ['Total', '2', '20,000', '10,000', '10,000'],
    ]);
  });

  test('has a column for each rule that applies', () => {
    const workplace = {
      withholdingOn: true,
      dailyGuaranteeYen: 9000,
      dailyAllowanceYen: 1000,
      salonFeePerDayYen: 500,
    };
    const [headings, firstDay] = listDayTableRows(buildOctoberHtml({ workplace, treatments }));
    expect([headings.slice(4), firstDay.slice(4)]).toEqual([
      ['Minimum guarantee', 'Transport allowance', 'Tax withheld', 'Salon fee', 'Due'],
      ['4,000', '1,000', '−1,021', '−500', '8,479'],
    ]);
  });

  test('has columns for other pay, rounding and salon charges', () => {
    const html = buildOctoberHtml({
      workplace: { payCycle: 'daily', roundingUnitYen: 100, roundingMode: 'up' },
      treatments: [{}],
      payItems: [{ amountYen: 1050 }, { kind: 'salonCharge', amountYen: 300 }],
    });
    expect(
      listDayTableRows(html)
        .slice(0, 2)
        .map((cells) => cells.slice(4)),
    ).toEqual([
      ['Other pay', 'Rounding', 'Salon charges', 'Due'],
      ['1,050', '50', '−300', '5,800'],
    ]);
  });

  test('has a rounding row when the floored days differ from the month', () => {
    const html = buildOctoberHtml({
      workplace: { withholdingOn: true },
      treatments: listDates('2026-10').map((date) => ({ date })),
    });
    // 31 × 510 against floor(31 × 510.5)
    expect(listDayTableRows(html).slice(-2)).toEqual([
      ['Tax rounding', '–', '–', '–', '−15', '−15'],
      ['Total', '31', '310,000', '155,000', '−15,825', '139,175'],
    ]);
  });

  test('has no rounding row when the days add up to the month', () => {
    const workplace = { withholdingOn: true, payCycle: 'daily' };
    expect(buildOctoberHtml({ workplace, treatments })).not.toContain('Tax rounding');
  });

  test('names the month of each date after a closing day', () => {
    const html = buildOctoberHtml({
      workplace: { closingDay: 1 },
      treatments: [{ date: '2026-09-02' }, ...treatments],
    });
    expect(listDayTableRows(html).map(([label]) => label)).toEqual([
      'Date',
      'Wed, 2 Sep',
      'Thu, 1 Oct',
      'Total',
    ]);
  });

  test('is left out of a month with no worked day', () => {
    expect(listDayTableRows(buildOctoberHtml({ expenses: [{}] }))).toEqual([]);
  });
});

describe('the table of payouts', () => {
  /** Three daily-paid nominations of ¥6,000. The third reaches +5%. */
  function listPayoutRows(receivedYenByPeriod) {
    const html = buildOctoberHtml({
      workplace: { payCycle: 'daily' },
      tiers: [{ minMonthlyNominations: 3, bonusPct: 5 }],
      treatments: [1, 2, 3].map((day) => ({ date: `2026-10-0${day}`, customerType: 'nominated' })),
      payouts: Object.entries(receivedYenByPeriod).map(([period, receivedYen]) => ({
        period,
        receivedYen,
      })),
    });
    return listTableRows(html).filter((cells) => cells.length === 4);
  }

  test('shows a day paid at a lower tier as settled, and its remainder on one line', () => {
    expect(listPayoutRows({ '2026-10-01': 6000, '2026-10-02': 3000, '2026-10-03': 6500 })).toEqual([
      ['Date', 'Due', 'Received', 'Difference'],
      ['Thu 1', '6,000', '6,000', '0'],
      ['Fri 2', '6,500', '3,000', '−3,500'],
      ['Sat 3', '6,500', '6,500', '0'],
      ['Added by steps', '500', '–', '−500'],
      ['Total', '19,500', '15,500', '−4,000'],
    ]);
  });

  test('adds the unchecked days and the payout of the month', () => {
    expect(listPayoutRows({ '2026-10-03': 6500, '2026-10': 12000 }).slice(1)).toEqual([
      ['Sat 3', '6,500', '6,500', '0'],
      ['Other days', '13,000', '–', '−13,000'],
      ['Paid for the month', '–', '12,000', '12,000'],
      ['Total', '19,500', '18,500', '−1,000'],
    ]);
  });

  test('is left out without a payout by day', () => {
    expect(listPayoutRows({ '2026-10': 12000 })).toEqual([]);
  });
});

test('has no memo of a pay item', () => {
  expect(buildOctoberHtml({ payItems: [{ memo: 'Private' }] })).not.toContain('Private');
});
