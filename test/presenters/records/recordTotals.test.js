import { describeRecordTotals } from '../../../src/presenters/records/recordTotals';

const TREATMENTS = { type: 'treatment', count: 9, amountYen: 118420 };
const SUPPLEMENTS = { type: 'supplement', count: 3, amountYen: 1500 };
const EXPENSES = { type: 'expense', count: 1, amountYen: -8800 };
const PAYOUTS = { type: 'payout', count: 2, amountYen: 90000 };
const SHIFTS = { type: 'shift', count: 4, amountYen: 0 };

describe('describeRecordTotals', () => {
  test('has a figure for each type', () => {
    expect(describeRecordTotals([TREATMENTS, EXPENSES], {}).figures).toEqual([
      { label: '9 treatments', amountYen: 118420 },
      { label: '1 expense', amountYen: -8800 },
    ]);
  });

  test('adds the types of one kind into one figure', () => {
    expect(describeRecordTotals([TREATMENTS, SUPPLEMENTS], { kind: 'income' }).figures).toEqual([
      { label: 'All income · 12 records', amountYen: 119920 },
    ]);
  });

  test('only counts payouts and shifts beside other records', () => {
    expect(describeRecordTotals([TREATMENTS, PAYOUTS, SHIFTS], {})).toEqual({
      figures: [{ label: '9 treatments', amountYen: 118420 }],
      note: 'Also 2 payouts and 4 shifts',
    });
  });

  test('has a figure for payouts alone', () => {
    expect(describeRecordTotals([PAYOUTS], {})).toEqual({
      figures: [{ label: '2 payouts', amountYen: 90000 }],
      note: '',
    });
  });

  test('has no figure for shifts alone', () => {
    expect(describeRecordTotals([SHIFTS], {})).toEqual({ figures: [], note: '4 shifts' });
  });
});
