import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import {
  listMonthTotals,
  saveMonthTotals,
  updateRemainders,
} from '../../../src/domain/edits/monthTotals';
import { deletePayItem } from '../../../src/domain/edits/payItems';
import { previewPaySettings } from '../../../src/domain/edits/paySettings';
import { previewRecalculation } from '../../../src/domain/edits/recalculation';
import { deleteWorkplace } from '../../../src/domain/edits/workplaces';
import { isPayoutPeriod } from '../../../src/domain/pay/payPeriods';
import { previewClosingDay } from '../../../src/domain/reports/payout/closingDayPreview';
import {
  calculatePayoutBalance,
  checkPayout,
} from '../../../src/domain/reports/payout/payoutCheck';
import {
  appendRecords,
  appendWorkplace,
  buildAppData,
  changePaySettings,
  createContext,
  getScope,
  getTotals,
} from '../../builders';

const AMOUNTS = { incomeYen: 300000, withholdingYen: 30630 };
const TREATMENT = { date: '2026-02-20' };

function saveFebruary(appData, amounts = AMOUNTS, workplaceId = appData.meta.activeWorkplaceId) {
  const months = [{ period: '2026-02', ...amounts }];
  return saveMonthTotals(appData, { workplaceId, months }, createContext());
}

function listMonths(appData, today = '2026-10-23') {
  return listMonthTotals(appData, getScope(appData, '2026'), today);
}

function logRecords(appData, records) {
  return updateRemainders(appendRecords(appData, records), createContext());
}

test('lists only the months that have ended', () => {
  expect(listMonths(buildAppData(), '2026-02-28')).toMatchObject([{ period: '2026-01' }]);
});

describe('a total of a month without records', () => {
  const appData = saveFebruary(buildAppData({ workplace: { withholdingOn: true } }));

  test('is other pay on the last day of the month', () => {
    expect(appData.payItems).toMatchObject([
      { date: '2026-02-28', kind: 'otherIncome', amountYen: 300000, withholdingYen: 30630 },
    ]);
  });

  test('is replaced by other amounts', () => {
    expect(saveFebruary(appData, { incomeYen: 280000, withholdingYen: 0 })).toMatchObject({
      monthTotals: [{ incomeYen: 280000 }],
      payItems: [{ amountYen: 280000 }],
    });
  });

  test('is removed by an income of 0', () => {
    expect(saveFebruary(appData, { incomeYen: 0, withholdingYen: 0 })).toMatchObject({
      monthTotals: [],
      payItems: [],
    });
  });

  test('stays when another workplace gets one', () => {
    const twoWorkplaces = appendWorkplace(appData);

    const nextAppData = saveFebruary(twoWorkplaces, AMOUNTS, twoWorkplaces.workplaces[1].id);

    expect(nextAppData.monthTotals).toHaveLength(2);
  });

  test('is deleted with its workplace', () => {
    const nextAppData = deleteWorkplace(appendWorkplace(appData), appData.meta.activeWorkplaceId);

    expect(updateRemainders(nextAppData, createContext()).payItems).toEqual([]);
  });

  test('needs no update after an edit in another month', () => {
    const nextAppData = appendRecords(appData, { treatments: [{}] });

    expect(updateRemainders(nextAppData, createContext())).toBe(nextAppData);
  });

  test('includes a treatment that is logged later', () => {
    const nextAppData = logRecords(appData, { treatments: [TREATMENT] });

    expect(getTotals(nextAppData, '2026-02')).toMatchObject(AMOUNTS);
  });

  test('includes a treatment that is logged after a restore', () => {
    const restoredAppData = parseBackup(serializeBackup(appData));

    const nextAppData = logRecords(restoredAppData, { treatments: [TREATMENT] });

    expect(getTotals(nextAppData, '2026-02')).toMatchObject(AMOUNTS);
  });

  test('leaves a remainder that withholds at most its amount', () => {
    const nextAppData = logRecords(appData, {
      payItems: [{ date: '2026-02-10', amountYen: 299000 }],
    });

    expect(nextAppData.payItems[0]).toMatchObject({ amountYen: 1000, withholdingYen: 1000 });
  });

  describe('after more than the total is logged', () => {
    const exceededAppData = logRecords(appData, {
      payItems: [{ date: '2026-02-10', amountYen: 500000 }],
    });

    test('adds nothing', () => {
      expect(getTotals(exceededAppData, '2026-02').incomeYen).toBe(500000);
    });

    test('returns when that record is deleted', () => {
      const nextAppData = deletePayItem(exceededAppData, exceededAppData.payItems[0].id);

      expect(getTotals(updateRemainders(nextAppData, createContext()), '2026-02')).toMatchObject(
        AMOUNTS,
      );
    });
  });
});

describe('a total of a month with a treatment', () => {
  const appData = saveFebruary(
    buildAppData({ workplace: { withholdingOn: true }, treatments: [TREATMENT] }),
  );

  test('adds only what was not logged', () => {
    expect(appData.payItems).toMatchObject([{ amountYen: 295000, withholdingYen: 30120 }]);
  });

  test('is listed whole, with its logged part', () => {
    expect(listMonths(appData)[1]).toMatchObject({
      ...AMOUNTS,
      logged: { incomeYen: 5000, withholdingYen: 510 },
    });
  });

  test('keeps its take-home in the preview of a recalculation', () => {
    const request = {
      workplaceId: appData.meta.activeWorkplaceId,
      fromDate: '2026-02-01',
      shouldUseCurrentRates: true,
    };
    const nextAppData = changePaySettings(appData, { rateFreePct: 80 });

    expect(previewRecalculation(nextAppData, request, createContext())).toMatchObject({
      beforeYen: 269370,
      afterYen: 269370,
    });
  });
});

test('under a closing day, a total stays out of the next month’s payout', () => {
  const appData = buildAppData({
    workplace: { closingDay: 15 },
    treatments: [{ date: '2026-03-02' }],
    payouts: [{ period: '2026-03', receivedYen: 5000 }],
  });
  expect(checkPayout(saveFebruary(appData), getScope(appData, '2026-03')).differenceYen).toBe(0);
});

test('the preview of a closing day moves no total into the next month’s payout', () => {
  const appData = buildAppData({
    treatments: [{ date: '2026-03-02' }],
    payouts: [{ period: '2026-03', receivedYen: 5000 }],
  });
  const request = { workplaceId: appData.meta.activeWorkplaceId, closingDay: 15 };

  expect(previewClosingDay(saveFebruary(appData), request, createContext())).toEqual([]);
});

test('the preview of withholding lists no month whose total keeps its take-home', () => {
  const now = new Date(2026, 2, 5, 12);
  const appData = buildAppData({
    workplace: { closingDay: 15 },
    treatments: [TREATMENT, { date: '2026-03-02' }],
    now,
  });
  const request = { workplaceId: appData.meta.activeWorkplaceId, fields: { withholdingOn: true } };

  const preview = previewPaySettings(saveFebruary(appData), request, createContext(now));

  expect(preview.no.monthChanges).toEqual([{ period: '2026-03', beforeYen: 5000, afterYen: 4490 }]);
});

describe('a total under daily pay, with a settled last day', () => {
  const appData = saveFebruary(
    buildAppData({
      workplace: { payCycle: 'daily' },
      treatments: [{ date: '2026-02-28' }],
      payouts: [{ period: '2026-02-28', receivedYen: 5000 }],
    }),
  );
  const monthScope = getScope(appData, '2026-02');

  test('dates its remainder on the day before', () => {
    expect(appData.payItems).toMatchObject([{ date: '2026-02-27' }]);
  });

  test('needs no payout for its remainder', () => {
    expect(isPayoutPeriod(appData, getScope(appData, '2026-02-27'))).toBe(false);
  });

  test('leaves no day unchecked', () => {
    expect(checkPayout(appData, monthScope)).toMatchObject({
      differenceYen: 0,
      uncheckedDates: [],
    });
  });

  test('leaves nothing due for the month', () => {
    expect(calculatePayoutBalance(appData, monthScope).balanceYen).toBe(0);
  });
});
