import { listDays } from '../../../src/domain/pay/days';
import { calculateAverages } from '../../../src/domain/reports/averages';
import { buildAppData, getScope } from '../../builders';

function calculateOctoberAverages(description) {
  const appData = buildAppData(description);
  return calculateAverages(appData, listDays(appData, getScope(appData, '2026-10')));
}

test('take-home a shift hour covers only the days with hours', () => {
  const averages = calculateOctoberAverages({
    treatments: [{ date: '2026-10-01' }, {}, {}],
    attendances: [{ startTime: '18:00', endTime: '02:00' }],
  });
  expect(averages).toMatchObject({
    takeHomePerShiftHourYen: 1250,
    shiftDayCount: 1,
    shiftDurationMinutes: 480,
  });
});

test('a pay item has no part in take-home a day', () => {
  expect(calculateOctoberAverages({ treatments: [{}], payItems: [{}] }).takeHomePerDayYen).toBe(
    5000,
  );
});
