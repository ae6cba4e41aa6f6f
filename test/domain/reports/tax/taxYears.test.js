import { findYearToFile, listTaxYears } from '../../../../src/domain/reports/tax/taxYears';
import { buildAppData } from '../../../builders';

describe('listTaxYears', () => {
  test('has this year and last year without any record', () => {
    expect(listTaxYears(buildAppData(), '2027-02-01')).toEqual(['2027', '2026']);
  });

  test('adds each year with records once', () => {
    const appData = buildAppData({ treatments: [{}], expenses: [{ date: '2023-05-01' }] });
    expect(listTaxYears(appData, '2026-10-23')).toEqual(['2026', '2025', '2023']);
  });

  test('adds a year whose only income is a guarantee', () => {
    const appData = buildAppData({
      workplace: { dailyGuaranteeYen: 5000 },
      attendances: [{ date: '2024-12-30' }],
    });
    expect(listTaxYears(appData, '2026-10-23')).toEqual(['2026', '2025', '2024']);
  });
});

describe('findYearToFile', () => {
  test.each([
    ['2026-12-31', null],
    ['2027-01-01', '2026'],
    ['2027-03-15', '2026'],
    ['2027-03-16', null],
    ['2028-02-01', null],
  ])('on %s, with records in 2026, returns %s', (today, expectedYear) => {
    expect(findYearToFile(buildAppData({ treatments: [{}] }), today)).toBe(expectedYear);
  });
});
