import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { listMonthTotals, saveMonthTotals } from '../../../src/domain/edits/monthTotals';
import { savePayItem } from '../../../src/domain/edits/payItems';
import { appendWorkplace, buildAppData, createContext, getScope, getTotals } from '../../builders';

const FEBRUARY = { period: '2026-02', amountYen: 300000, withholdingYen: 30630 };

function saveMonths(appData, months, workplaceId = appData.meta.activeWorkplaceId) {
  return saveMonthTotals(appData, { workplaceId, months, memo: 'Total' }, createContext());
}

function getFebruary(appData) {
  return listMonthTotals(appData, getScope(appData, '2026'), '2026-10-23')[1];
}

function editFirstPayItem(appData, fields) {
  return savePayItem(appData, { ...appData.payItems[0], ...fields }, createContext());
}

test('stores a total as other pay on the last day of its month', () => {
  expect(saveMonths(buildAppData(), [FEBRUARY]).payItems).toMatchObject([
    { date: '2026-02-28', kind: 'otherIncome', amountYen: 300000, withholdingYen: 30630 },
  ]);
});

test('lists only the months that have begun', () => {
  const appData = buildAppData();
  const months = listMonthTotals(appData, getScope(appData, '2026'), '2026-02-01');
  expect(months.map((month) => month.period)).toEqual(['2026-01', '2026-02']);
});

describe('with a stored total', () => {
  const appData = saveMonths(buildAppData(), [FEBRUARY]);

  test('saving the same amounts changes nothing', () => {
    expect(saveMonths(appData, [FEBRUARY])).toEqual(appData);
  });

  test('saving other amounts replaces it', () => {
    expect(saveMonths(appData, [{ ...FEBRUARY, amountYen: 280000 }]).payItems).toMatchObject([
      { amountYen: 280000 },
    ]);
  });

  test('saving 0 removes it', () => {
    expect(
      saveMonths(appData, [{ ...FEBRUARY, amountYen: 0, withholdingYen: 0 }]).payItems,
    ).toEqual([]);
  });

  test('a correction keeps a memo that was edited since', () => {
    const editedAppData = editFirstPayItem(appData, { memo: '支払調書より' });
    expect(saveMonths(editedAppData, [{ ...FEBRUARY, amountYen: 280000 }]).payItems).toMatchObject([
      { amountYen: 280000, memo: '支払調書より' },
    ]);
  });

  test('a total at another workplace leaves it alone', () => {
    const twoWorkplaces = appendWorkplace(appData);
    const nextAppData = saveMonths(
      twoWorkplaces,
      [{ ...FEBRUARY, amountYen: 50000 }],
      twoWorkplaces.workplaces[1].id,
    );
    expect(getFebruary(nextAppData)).toMatchObject(FEBRUARY);
  });

  test('it is still a total after a backup is restored', () => {
    expect(getFebruary(parseBackup(serializeBackup(appData)))).toMatchObject(FEBRUARY);
  });
});

describe('with a bonus on the last day of the month', () => {
  const bonus = { date: '2026-02-28', amountYen: 10000, memo: 'Total' };
  const appData = saveMonths(buildAppData({ payItems: [bonus] }), [FEBRUARY]);

  test('the bonus is listed as logged income', () => {
    expect(getFebruary(appData)).toEqual({ ...FEBRUARY, loggedIncomeYen: 10000 });
  });

  test('removing the total keeps the bonus', () => {
    expect(
      saveMonths(appData, [{ ...FEBRUARY, amountYen: 0, withholdingYen: 0 }]).payItems,
    ).toMatchObject([bonus]);
  });
});

describe('after a total was moved into a month that has one', () => {
  const january = { period: '2026-01', amountYen: 1000, withholdingYen: 0 };
  const appData = editFirstPayItem(saveMonths(buildAppData(), [january, FEBRUARY]), {
    date: '2026-02-01',
  });

  test('the month lists their sum', () => {
    expect(getFebruary(appData).amountYen).toBe(301000);
  });

  test('a correction replaces both', () => {
    expect(getTotals(saveMonths(appData, [FEBRUARY]), '2026-02').incomeYen).toBe(300000);
  });
});
