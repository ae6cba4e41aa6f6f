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

  test('shows what was received on each checked day', () => {
    const payouts = [{ period: '2026-10-01', receivedYen: 4000 }];
    const html = buildOctoberHtml({ workplace: { payCycle: 'daily' }, treatments, payouts });
    expect(listDayTableRows(html).map((cells) => cells.slice(-2))).toEqual([
      ['Received', 'Difference'],
      ['4,000', '−1,000'],
      ['–', '–'],
      ['4,000', '−1,000'],
    ]);
  });

  test('has a footnote when the floored days differ from the month', () => {
    const html = buildOctoberHtml({
      workplace: { withholdingOn: true },
      treatments: listDates('2026-10').map((date) => ({ date })),
    });
    // 31 × 510 against floor(31 × 510.5)
    expect(html).toContain('the days add up to ¥15 more than is due');
  });

  test('has no such footnote when the days add up to the month', () => {
    const workplace = { withholdingOn: true, payCycle: 'daily' };
    expect(buildOctoberHtml({ workplace, treatments })).not.toContain('the days add up to');
  });

  test('is left out of a month with no worked day', () => {
    expect(listDayTableRows(buildOctoberHtml({ expenses: [{}] }))).toEqual([]);
  });
});
