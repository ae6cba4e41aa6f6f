import { listCashLines, listPayoutLines } from '../../src/presenters/payoutLines';
import { appendRecords, buildAppData, getScope } from '../builders';

describe('listPayoutLines', () => {
  const appData = buildAppData({
    workplace: { payCycle: 'daily' },
    tiers: [{ minMonthlyNominations: 1, bonusPct: 5 }],
    treatments: [{ date: '2026-10-01' }],
    payouts: [{ period: '2026-10-01', receivedYen: 4000 }],
  });
  const tierReachedAppData = appendRecords(appData, { treatments: [{ customerType: 'regular' }] });

  test('has only the amount due for an unchecked day', () => {
    expect(listPayoutLines(tierReachedAppData, getScope(appData, '2026-10-23'))).toMatchObject([
      { label: 'Due from the salon', amountYen: 7500 },
    ]);
  });

  test('compares a checked day with what was received', () => {
    expect(listPayoutLines(appData, getScope(appData, '2026-10-01'))).toMatchObject([
      { label: 'Due from the salon', amountYen: 5000 },
      { label: 'Received', amountYen: 4000 },
      { label: 'Difference', amountYen: -1000 },
    ]);
  });

  test('gives a month one line for its checked days and one for their change since', () => {
    expect(listPayoutLines(tierReachedAppData, getScope(appData, '2026-10'))).toMatchObject([
      { label: 'Due from the salon', amountYen: 13000 },
      { label: 'Changed since payout', amountYen: 500 },
      { label: 'Due when paid', detail: '1 of 2 days checked', amountYen: 5000 },
      { label: 'Received', amountYen: 4000 },
      { label: 'Difference', amountYen: -1000 },
    ]);
  });
});

describe('listCashLines', () => {
  function listLinesForPayment(paymentMethod) {
    const appData = buildAppData({ treatments: [{ customerType: 'regular', paymentMethod }] });
    return listCashLines(appData, getScope(appData, '2026-10-23'));
  }

  test('subtracts the pay from larger cash sales', () => {
    expect(listLinesForPayment('cash')).toMatchObject([
      { label: 'Cash from customers', amountYen: 10000 },
      { label: 'Your pay', amountYen: -7000 },
      { label: 'Hand to the salon', amountYen: 3000 },
    ]);
  });

  test('subtracts smaller cash sales from the pay', () => {
    expect(listLinesForPayment('card')).toMatchObject([
      { label: 'Your pay', amountYen: 7000 },
      { label: 'Cash from customers', amountYen: 0 },
      { label: 'The salon owes you', amountYen: 7000 },
    ]);
  });
});
