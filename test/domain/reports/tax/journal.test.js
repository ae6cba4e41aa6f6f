import { buildJournal } from '../../../../src/domain/reports/tax/journal';
import { createRange } from '../../../../src/utils/arrays';
import { appendWorkplace, buildAppData } from '../../../builders';

function listEntries(description) {
  return buildJournal(buildAppData(description), '2026').map(({ date, kind, amountYen }) => [
    date,
    kind,
    amountYen,
  ]);
}

function listOctoberTreatments(dayCount) {
  return createRange(10, dayCount).map((day) => ({ date: `2026-10-${day}` }));
}

test('a day has one income entry, split from its tax withheld', () => {
  expect(
    listEntries({
      workplace: { withholdingOn: true },
      treatments: [{}, {}],
      payItems: [{ amountYen: 3000, withholdingYen: 300 }],
    }),
  ).toEqual([
    ['2026-10-23', 'income', 11679],
    ['2026-10-23', 'withholding', 1321],
  ]);
});

test('the day fee, each salon charge and each expense has its own entry', () => {
  expect(
    listEntries({
      workplace: { salonFeePerDayYen: 500 },
      treatments: [{}],
      payItems: [{ kind: 'salonCharge', amountYen: 3000 }],
      expenses: [{ amountYen: 8000, businessUsePct: 40 }, { amountYen: 200 }],
    }).slice(1),
  ).toEqual([
    ['2026-10-23', 'salonFee', 500],
    ['2026-10-23', 'salonFee', 3000],
    ['2026-10-23', 'expense', 3200],
    ['2026-10-23', 'expense', 200],
  ]);
});

test.each([
  ['an expense that is 0% used for work', { expenses: [{ businessUsePct: 0 }] }],
  ['an unpaid attendance', { attendances: [{}] }],
  ['a record of another year', { treatments: [{ date: '2025-12-31' }] }],
])('%s has no entry', (_, description) => {
  expect(listEntries(description)).toEqual([]);
});

test('a negative rounding lowers the income entry', () => {
  const workplace = { withholdingOn: true, payCycle: 'daily', roundingUnitYen: 1000 };
  expect(listEntries({ workplace, treatments: [{}] })).toEqual([
    ['2026-10-23', 'income', 4000],
    ['2026-10-23', 'withholding', 510],
  ]);
});

test('entries are in date order, and then in the order of the workplaces', () => {
  const appData = appendWorkplace(buildAppData({ payItems: [{ amountYen: 2 }] }), {
    payItems: [{ amountYen: 3 }, { date: '2026-01-05', amountYen: 1 }],
  });
  expect(buildJournal(appData, '2026').map((entry) => entry.amountYen)).toEqual([1, 2, 3]);
});

describe('the withholding that flooring each day leaves over', () => {
  const workplace = { withholdingOn: true };

  test('goes on the last day with withholding', () => {
    expect(
      listEntries({
        workplace,
        treatments: listOctoberTreatments(2),
        payItems: [{ date: '2026-10-31' }],
      }),
    ).toEqual([
      ['2026-10-10', 'income', 4490],
      ['2026-10-10', 'withholding', 510],
      ['2026-10-11', 'income', 4489],
      ['2026-10-11', 'withholding', 511],
      ['2026-10-31', 'income', 10000],
    ]);
  });

  test('moves to an earlier day where it exceeds the income of the last', () => {
    const entries = listEntries({
      workplace,
      courses: [{}, { name: 'Trial', priceYen: 20 }],
      treatments: [...listOctoberTreatments(20), { date: '2026-10-31', courseName: 'Trial' }],
    });
    expect(entries.slice(-3)).toEqual([
      ['2026-10-29', 'income', 4489],
      ['2026-10-29', 'withholding', 511],
      ['2026-10-31', 'withholding', 10],
    ]);
  });

  test('goes on the last day with income when every day floors to 0', () => {
    expect(
      listEntries({ workplace, courses: [{ priceYen: 18 }], treatments: listOctoberTreatments(2) }),
    ).toEqual([
      ['2026-10-10', 'income', 9],
      ['2026-10-11', 'income', 8],
      ['2026-10-11', 'withholding', 1],
    ]);
  });
});
