import {
  buildStatementDays,
  listStatementRanges,
  suggestPayItemDate,
} from '../../../../src/domain/reports/payout/statementDays';
import { buildAppData, changePaySettings, getScope } from '../../../builders';

describe('buildStatementDays', () => {
  function buildOctoberDays(description) {
    const appData = buildAppData(description);
    return buildStatementDays(appData, getScope(appData, '2026-10'));
  }

  test('lists the dates that were worked or have a pay item, and none with only an expense', () => {
    const { days } = buildOctoberDays({
      treatments: [{ date: '2026-10-09' }],
      attendances: [{ date: '2026-10-05' }],
      expenses: [{ date: '2026-10-03' }],
      payItems: [{ date: '2026-10-01' }],
    });
    expect(days.map((day) => day.date)).toEqual(['2026-10-01', '2026-10-05', '2026-10-09']);
  });

  test.each([
    ['monthly', 1],
    ['daily', 0],
  ])(
    'under %s pay, withholdingRemainderYen of two days of 5,000 is %i',
    (payCycle, expectedYen) => {
      const workplace = { withholdingOn: true, payCycle };
      const treatments = [{ date: '2026-10-01' }, { date: '2026-10-02' }];
      expect(buildOctoberDays({ workplace, treatments }).withholdingRemainderYen).toBe(expectedYen);
    },
  );
});

describe('with a closingDay of 15', () => {
  const appData = buildAppData({
    workplace: { closingDay: 15 },
    treatments: [{ date: '2026-10-20' }],
  });
  const scope = getScope(appData, '2026-10');

  test('a statement has one range', () => {
    expect(listStatementRanges(appData, scope)).toEqual([
      { firstDate: '2026-09-16', lastDate: '2026-10-15' },
    ]);
  });

  test('a change to daily pay after it adds a second range', () => {
    expect(listStatementRanges(changePaySettings(appData, { payCycle: 'daily' }), scope)).toEqual([
      { firstDate: '2026-09-16', lastDate: '2026-10-15' },
      { firstDate: '2026-10-21', lastDate: '2026-10-31' },
    ]);
  });

  test.each([
    ['2026-09-20', '2026-09-20'],
    ['2026-10-23', '2026-10-15'],
  ])('on %s a pay item for October is dated %s', (today, expectedDate) => {
    expect(suggestPayItemDate(appData, scope, today)).toBe(expectedDate);
  });
});
