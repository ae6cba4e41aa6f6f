import { buildStatementDays } from '../../../src/domain/reports/statementDays';
import { buildAppData, getScope } from '../../builders';

const treatments = [{ date: '2026-10-01' }, { date: '2026-10-02' }];
const dayPayout = { period: '2026-10-01', receivedYen: 4000 };

function buildOctoberDays(description) {
  const appData = buildAppData(description);
  return buildStatementDays(appData, getScope(appData, '2026-10'));
}

test('lists the dates that were worked or paid, and none with only an expense', () => {
  const { days } = buildOctoberDays({
    treatments: [{ date: '2026-10-09' }],
    attendances: [{ date: '2026-10-05' }],
    expenses: [{ date: '2026-10-03' }],
    payouts: [dayPayout],
  });
  expect(days.map((day) => day.date)).toEqual(['2026-10-01', '2026-10-05', '2026-10-09']);
});

test('has a payout check for each checked day', () => {
  const { days } = buildOctoberDays({ treatments, payouts: [dayPayout] });
  expect(days.map((day) => day.payoutCheck)).toEqual([
    { expectedYen: 5000, receivedYen: 4000, differenceYen: -1000 },
    null,
  ]);
});

test('has no payout check for a day once the month has its own payout', () => {
  const payouts = [dayPayout, { period: '2026-10', receivedYen: 10000 }];
  expect(buildOctoberDays({ treatments, payouts }).days[0].payoutCheck).toBeNull();
});

test.each([
  ['monthly', 1],
  ['daily', 0],
])('under %s pay, roundingYen of two days of 5,000 is %i', (payCycle, expectedYen) => {
  const workplace = { withholdingOn: true, payCycle };
  expect(buildOctoberDays({ workplace, treatments }).roundingYen).toBe(expectedYen);
});
