import { migrateAppData } from '../../../src/domain/document/migrations';
import {
  diffPayTerms,
  getCurrentPayTerms,
  getRecordPayTerms,
} from '../../../src/domain/pay/payTerms';
import {
  appendRecords,
  appendWorkplace,
  buildAppData,
  changePaySettings,
  getTotals,
  listTreatmentValues,
} from '../../builders';
import basicBackup from '../../fixtures/backup-basic.json';

function appendTreatment(appData, fields = {}) {
  return appendRecords(appData, { treatments: [fields] });
}

function countUsedPayTerms(appData) {
  return new Set(listTreatmentValues(appData, 'payTermsId')).size;
}

describe('stored pay terms', () => {
  test('are shared by treatments logged under equal terms', () => {
    expect(countUsedPayTerms(buildAppData({ treatments: [{}, {}] }))).toBe(1);
  });

  test('gain a record for new rates and keep the old one', () => {
    const appData = appendTreatment(
      changePaySettings(buildAppData({ treatments: [{}] }), { rateFreePct: 55 }),
    );
    const rates = appData.treatments.map(
      (record) => getRecordPayTerms(appData, record).rateFreePct,
    );
    expect(rates).toEqual([50, 55]);
  });

  test('are reused when a rate returns to its old value', () => {
    let appData = buildAppData({ treatments: [{}] });
    appData = appendTreatment(changePaySettings(appData, { rateFreePct: 55 }));
    appData = appendTreatment(changePaySettings(appData, { rateFreePct: 50 }));
    expect(appData.treatments[2].payTermsId).toBe(appData.treatments[0].payTermsId);
  });

  test('are reused from a backup whose terms omit the salon rules and have unsorted tiers', () => {
    const appData = appendTreatment(migrateAppData(basicBackup), { shouldUseCurrentTerms: true });
    expect(appData.payTerms).toEqual(basicBackup.payTerms);
  });

  test('are not shared between workplaces', () => {
    const appData = appendWorkplace(buildAppData({ treatments: [{}] }), { treatments: [{}] });
    expect(countUsedPayTerms(appData)).toBe(2);
  });

  test('give the sales and withholding of their treatments after the workplace changed', () => {
    const appData = buildAppData({
      workplace: { nominationFeeYen: 1000, withholdingOn: true },
      treatments: [{ date: '2026-09-30', customerType: 'nominated' }],
    });
    const fields = { nominationFeeYen: 5000, withholdingOn: false };
    expect(getTotals(changePaySettings(appData, fields), '2026-09')).toMatchObject({
      salesYen: 11000,
      withholdingYen: 714,
    });
  });
});

describe('diffPayTerms', () => {
  const appData = buildAppData({ courses: [{}, { name: 'Long 120' }] });
  const terms = getCurrentPayTerms(appData, appData.meta.activeWorkplaceId);

  test('has only the fields that differ', () => {
    expect(diffPayTerms(appData, terms, { ...terms, rateFreePct: 55 })).toEqual({
      rateFreePct: 55,
    });
  });

  test('has tierBasis and tiers together', () => {
    expect(diffPayTerms(appData, terms, { ...terms, tierBasis: 'sales' })).toEqual({
      tierBasis: 'sales',
      tiers: [],
    });
  });

  test('lists only the courses whose fixed pay differs', () => {
    const fixedPayByCourseId = { [appData.courses[1].id]: { free: 1, nominated: 2, regular: 3 } };
    expect(diffPayTerms(appData, terms, { ...terms, fixedPayByCourseId })).toEqual({
      fixedPayByCourseId,
    });
  });
});
