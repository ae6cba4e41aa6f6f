import { getPayTermsForDate } from '../../../src/domain/pay/payTerms';
import {
  appendRecords,
  appendWorkplace,
  buildAppData,
  changePaySettings,
  getTotals,
} from '../../builders';
import { DEFAULT_NOW } from '../../fakes/createFakeClock';
import basicBackup from '../../fixtures/backup-basic.json';

function appendTreatment(appData) {
  return appendRecords(appData, { treatments: [{}] });
}

describe('stored pay terms', () => {
  test('are shared by treatments logged under equal terms', () => {
    expect(buildAppData({ treatments: [{}, {}] }).payTerms).toHaveLength(1);
  });

  test('gain a record for new rates and keep the old one', () => {
    const appData = changePaySettings(buildAppData({ treatments: [{}] }), { rateFreePct: 55 });
    expect(appendTreatment(appData).payTerms).toMatchObject([
      { rateFreePct: 50 },
      { rateFreePct: 55 },
    ]);
  });

  test('are reused when a rate returns to its old value', () => {
    let appData = buildAppData({ treatments: [{}] });
    appData = appendTreatment(changePaySettings(appData, { rateFreePct: 55 }));
    appData = appendTreatment(changePaySettings(appData, { rateFreePct: 50 }));
    expect(appData.treatments[2].payTermsId).toBe(appData.treatments[0].payTermsId);
  });

  test('are reused from a backup whose terms omit the salon rules and have unsorted tiers', () => {
    expect(appendTreatment(basicBackup).payTerms).toEqual(basicBackup.payTerms);
  });

  test('are not shared between workplaces', () => {
    const appData = appendWorkplace(buildAppData({ treatments: [{}] }), { treatments: [{}] });
    expect(appData.payTerms).toHaveLength(2);
  });

  test('give the sales and withholding of their treatments after the workplace changed', () => {
    const appData = buildAppData({
      workplace: { nominationFeeYen: 1000, withholdingOn: true },
      treatments: [{ customerType: 'nominated' }],
    });
    const fields = { nominationFeeYen: 5000, withholdingOn: false };
    expect(getTotals(changePaySettings(appData, fields), '2026-10')).toMatchObject({
      salesYen: 11000,
      withholdingYen: 714,
    });
  });
});

describe('getPayTermsForDate', () => {
  /** The walk-in rate was 45% for 20 September and 40% for 10 September, and is now 55%. */
  function buildRateHistory(workplace) {
    const now = new Date(2026, 8, 25, 12);
    let appData = buildAppData({
      workplace: { ...workplace, rateFreePct: 45 },
      treatments: [{ date: '2026-09-20' }],
      now,
    });
    appData = changePaySettings(appData, { rateFreePct: 40 });
    appData = appendRecords(appData, { treatments: [{ date: '2026-09-10' }], now });
    return changePaySettings(appData, { rateFreePct: 55 });
  }

  function getRateForDate(appData, date, now = DEFAULT_NOW) {
    const workplaceId = appData.meta.activeWorkplaceId;
    return getPayTermsForDate(appData, { workplaceId, date }, now).rateFreePct;
  }

  test('gives the current terms in the current month, whatever its treatments have', () => {
    expect(getRateForDate(buildRateHistory(), '2026-09-10', new Date(2026, 8, 30, 12))).toBe(55);
  });

  test.each([
    ['2026-09-01', 40],
    ['2026-09-14', 40],
    ['2026-09-16', 45],
    ['2026-09-30', 45],
  ])('gives %s, in a past month, the terms of the nearest treatment', (date, expectedPct) => {
    expect(getRateForDate(buildRateHistory(), date)).toBe(expectedPct);
  });

  test('takes the earlier date when two treatments are equally near', () => {
    expect(getRateForDate(buildRateHistory(), '2026-09-15')).toBe(40);
  });

  test('gives the current terms in a past month with no treatment', () => {
    expect(getRateForDate(buildRateHistory(), '2026-08-31')).toBe(55);
  });

  test('ignores the treatments of other workplaces', () => {
    const appData = appendWorkplace(buildRateHistory(), { treatments: [{ date: '2026-08-31' }] });
    expect(getRateForDate(appData, '2026-08-31')).toBe(55);
  });

  test.each([
    [5, 55],
    [6, 45],
  ])(
    'ends the current month at dayCutoffHour: at %i:00 on the 1st it gives %i%%',
    (hour, expectedPct) => {
      const appData = buildRateHistory({ dayCutoffHour: 6 });
      expect(getRateForDate(appData, '2026-09-30', new Date(2026, 9, 1, hour))).toBe(expectedPct);
    },
  );
});
