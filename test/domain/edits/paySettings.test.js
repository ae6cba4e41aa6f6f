import { previewPaySettings, savePaySettings } from '../../../src/domain/edits/paySettings';
import {
  appendRecords,
  appendWorkplace,
  buildAppData,
  changePaySettings,
  createContext,
  getTotals,
  listTreatmentValues,
} from '../../builders';

const APPLY_TO_MONTH = { shouldApplyToMonth: true };
const NOMINATED = { customerType: 'nominated' };
const TIER = { minMonthlyNominations: 3, bonusPct: 5 };

function listRates(appData) {
  return listTreatmentValues(appData, 'appliedRatePct');
}

describe('savePaySettings', () => {
  test('replaces the tiers of its own workplace only', () => {
    const appData = appendWorkplace(buildAppData({ tiers: [TIER] }), { tiers: [TIER] });
    const tiers = [{ minMonthlyNominations: 10, bonusPct: 2 }];
    expect(changePaySettings(appData, { tiers }).nominationTiers).toMatchObject([
      { workplaceId: appData.workplaces[1].id, minMonthlyNominations: 3 },
      { workplaceId: appData.workplaces[0].id, minMonthlyNominations: 10 },
    ]);
  });

  test('keeps the tiers when fields has none', () => {
    const appData = changePaySettings(buildAppData({ tiers: [TIER] }), { rateFreePct: 55 });
    expect(appData.nominationTiers).toMatchObject([TIER]);
  });
});

describe('savePaySettings without shouldApplyToMonth', () => {
  test('changes no logged treatment', () => {
    const appData = buildAppData({ treatments: [{}] });
    expect(changePaySettings(appData, { rateFreePct: 55 }).treatments).toBe(appData.treatments);
  });

  test('keeps the old base rate in a later tier recalculation', () => {
    let appData = buildAppData({ tiers: [TIER], treatments: [NOMINATED, NOMINATED] });
    appData = changePaySettings(appData, { rateNominatedPct: 70 });
    appData = appendRecords(appData, { treatments: [NOMINATED] });
    expect(listRates(appData)).toEqual([65, 65, 75]);
  });

  test('gives the whole month a new tier that changes no commission yet', () => {
    let appData = buildAppData({ treatments: [NOMINATED, NOMINATED] });
    appData = changePaySettings(appData, { tiers: [TIER] });
    appData = appendRecords(appData, { treatments: [NOMINATED] });
    expect(listRates(appData)).toEqual([65, 65, 65]);
  });

  test('applies a new tier that is already reached to later treatments only', () => {
    let appData = buildAppData({ treatments: [NOMINATED, NOMINATED, NOMINATED] });
    appData = changePaySettings(appData, { tiers: [TIER] });
    appData = appendRecords(appData, { treatments: [NOMINATED] });
    expect(listRates(appData)).toEqual([60, 60, 60, 65]);
  });
});

describe('savePaySettings with shouldApplyToMonth', () => {
  test('moves this month and later months to the new terms', () => {
    const dates = ['2026-09-30', '2026-10-01', '2026-10-31', '2027-01-05'];
    const appData = buildAppData({ treatments: dates.map((date) => ({ date })) });
    expect(listRates(changePaySettings(appData, { rateFreePct: 55 }, APPLY_TO_MONTH))).toEqual([
      50, 55, 55, 55,
    ]);
  });

  test('moves a day with no customers to the new terms', () => {
    let appData = buildAppData({ workplace: { dailyGuaranteeYen: 5000 }, attendances: [{}] });
    appData = changePaySettings(appData, { dailyGuaranteeYen: 8000 }, APPLY_TO_MONTH);
    expect(getTotals(appData, '2026-10').guaranteeYen).toBe(8000);
  });

  test('leaves other workplaces unchanged', () => {
    const appData = appendWorkplace(buildAppData({ treatments: [{}] }), { treatments: [{}] });
    expect(listRates(changePaySettings(appData, { rateFreePct: 55 }, APPLY_TO_MONTH))).toEqual([
      55, 50,
    ]);
  });

  test('withholds nothing in January and February when withholding starts in March', () => {
    const now = new Date(2026, 2, 20, 12);
    const months = ['2026-01', '2026-02', '2026-03'];
    let appData = buildAppData({
      treatments: months.map((month) => ({ date: `${month}-10` })),
      now,
    });
    appData = changePaySettings(appData, { withholdingOn: true }, { ...APPLY_TO_MONTH, now });
    expect(months.map((month) => getTotals(appData, month).withholdingYen)).toEqual([0, 0, 510]);
  });

  describe('at 03:00 on the first of a month', () => {
    const options = { ...APPLY_TO_MONTH, now: new Date(2026, 10, 1, 3) };

    test('still applies to the previous month before dayCutoffHour', () => {
      const appData = buildAppData({ workplace: { dayCutoffHour: 6 }, treatments: [{}] });
      expect(listRates(changePaySettings(appData, { rateFreePct: 55 }, options))).toEqual([55]);
    });

    test('does not reopen the previous month when the same edit sets dayCutoffHour', () => {
      const appData = buildAppData({
        treatments: [{ date: '2026-10-31' }, { date: '2026-11-01' }],
      });
      const fields = { rateFreePct: 55, dayCutoffHour: 6 };
      expect(listRates(changePaySettings(appData, fields, options))).toEqual([50, 55]);
    });
  });
});

describe('previewPaySettings', () => {
  function previewFields(appData, fields) {
    const workplaceId = appData.meta.activeWorkplaceId;
    return previewPaySettings(appData, { workplaceId, fields }, createContext());
  }

  test.each([
    ['a rate', { rateNominatedPct: 70 }, 6000],
    ['a tier', { tiers: [{ minMonthlyNominations: 1, bonusPct: 5 }] }, 5500],
    ['the pay method', { payMethod: 'hourly' }, 1400],
    ['withholding', { withholdingOn: true }, 4388],
    ['a salon rule', { salonFeePerDayYen: 300 }, 4700],
  ])('gives the take-home before and after a change of %s', (_, fields, afterYen) => {
    const appData = buildAppData({ treatments: [NOMINATED], expenses: [{ amountYen: 1000 }] });
    expect(previewFields(appData, fields).yes.monthChanges).toEqual([
      { period: '2026-10', beforeYen: 5000, afterYen },
    ]);
  });

  test.each([
    ['an unchanged rate', { rateFreePct: 50 }],
    ['a tier that changes no commission yet', { tiers: [TIER] }],
    ['a new name', { name: 'Salon Sugi' }],
    ['a new dayCutoffHour', { dayCutoffHour: 5 }],
  ])('returns null for %s', (_, fields) => {
    expect(previewFields(buildAppData({ treatments: [{}] }), fields)).toBeNull();
  });

  test('returns null when the workplace has treatments in past months only', () => {
    const appData = appendWorkplace(
      buildAppData({ treatments: [{ date: '2026-09-30' }], expenses: [{}] }),
      { treatments: [{}] },
    );
    expect(previewFields(appData, { rateFreePct: 55 })).toBeNull();
  });

  test('gives a preview when only a later month has treatments', () => {
    const appData = buildAppData({ treatments: [{ date: '2026-11-02' }] });
    expect(previewFields(appData, { rateFreePct: 55 }).yes.monthChanges).toEqual([
      { period: '2026-11', beforeYen: 5000, afterYen: 5500 },
    ]);
  });

  test('lists only the edited fields', () => {
    const preview = previewFields(buildAppData({ treatments: [{}] }), {
      rateFreePct: 55,
      rateRegularPct: 70,
    });
    expect(preview.change).toEqual({ rateFreePct: 55 });
  });

  test('gives the start date and take-home of each answer', () => {
    const appData = buildAppData({ treatments: [{ date: '2026-10-05' }] });
    expect(previewFields(appData, { rateFreePct: 55 })).toMatchObject({
      no: { startDate: '2026-10-06', takeHomeYen: 5000 },
      yes: { startDate: '2026-10-01', takeHomeYen: 5500 },
    });
  });

  test('is what gets saved with its today, after the month has ended', () => {
    const appData = buildAppData({ treatments: [{}] });
    const fields = { rateFreePct: 55 };
    const { today } = previewFields(appData, fields);
    const request = {
      workplaceId: appData.meta.activeWorkplaceId,
      fields,
      shouldApplyToMonth: true,
      today,
    };
    const nextAppData = savePaySettings(appData, request, createContext(new Date(2026, 10, 1, 12)));
    expect(listRates(nextAppData)).toEqual([55]);
  });
});
