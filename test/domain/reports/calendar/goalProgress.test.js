import { calculateGoalProgress } from '../../../../src/domain/reports/calendar/goalProgress';
import { appendWorkplace, buildAppData } from '../../../builders';
import { setGoal } from '../../../builders/setGoal';

const TODAY = '2026-10-23';

/** The goal is 40,000 from September on, and a treatment earns 5,000. */
function calculateProgress(appData, month = '2026-10') {
  return calculateGoalProgress(
    setGoal(appData, 40000, '2026-09'),
    { period: month, workplaceId: null },
    TODAY,
  );
}

test('counts the remaining days at the average of the worked days', () => {
  const appData = buildAppData({ treatments: [{ date: '2026-10-01' }, {}, {}] });
  expect(calculateProgress(appData)).toMatchObject({
    goalYen: 40000,
    remainingYen: 25000,
    progressPct: 37,
    pacePct: 74,
    remainingDayCount: 4,
  });
});

test('sums every workplace', () => {
  const appData = appendWorkplace(buildAppData({ treatments: [{}] }), { treatments: [{}] });
  expect(calculateProgress(appData)).toMatchObject({ progressPct: 25, remainingDayCount: 3 });
});

test('a pay item adds to the progress but not to the average', () => {
  const appData = buildAppData({ treatments: [{}], payItems: [{ amountYen: 20000 }] });
  expect(calculateProgress(appData)).toMatchObject({ progressPct: 62, remainingDayCount: 3 });
});

test('uses the previous month’s average before the first worked day', () => {
  const appData = buildAppData({ treatments: [{ date: '2026-09-10' }] });
  expect(calculateProgress(appData).remainingDayCount).toBe(8);
});

test('a negative take-home is 0% with no count of days', () => {
  const appData = buildAppData({ treatments: [{}], expenses: [{ amountYen: 6000 }] });
  expect(calculateProgress(appData)).toMatchObject({ progressPct: 0, remainingDayCount: null });
});

test('one yen short is 99%', () => {
  const appData = buildAppData({ payItems: [{ amountYen: 39999 }] });
  expect(calculateProgress(appData).progressPct).toBe(99);
});

test('a passed goal has no remainder and no pace', () => {
  const appData = buildAppData({ payItems: [{ amountYen: 50000 }] });
  expect(calculateProgress(appData)).toMatchObject({
    progressPct: 125,
    remainingYen: 0,
    pacePct: null,
  });
});

test('a finished month has no pace and no count of days', () => {
  const appData = buildAppData({ treatments: [{ date: '2026-09-10' }] });
  expect(calculateProgress(appData, '2026-09')).toMatchObject({
    pacePct: null,
    remainingDayCount: null,
  });
});

test('is null for a month without a goal', () => {
  expect(calculateProgress(buildAppData(), '2026-08')).toBeNull();
});
