import { deleteAttendance } from '../../../src/domain/edits/attendances';
import { appendRecords, buildAppData, changePaySettings, getTotals } from '../../builders';

test('an attendance makes a worked day', () => {
  expect(getTotals(buildAppData({ attendances: [{}] }), '2026-10').workedDayCount).toBe(1);
});

test('a day has at most one attendance', () => {
  expect(buildAppData({ attendances: [{}, {}] }).attendances).toHaveLength(1);
});

test('an attendance in a past month has the terms of its date', () => {
  let appData = buildAppData({
    workplace: { dailyGuaranteeYen: 4000 },
    treatments: [{ date: '2026-09-10' }],
  });
  appData = changePaySettings(appData, { dailyGuaranteeYen: 9000 });
  appData = appendRecords(appData, { attendances: [{ date: '2026-09-11' }] });
  expect(getTotals(appData, '2026-09-11').guaranteeYen).toBe(4000);
});

test('deleteAttendance removes the attendance of one date', () => {
  const appData = buildAppData({ attendances: [{ date: '2026-10-01' }, { date: '2026-10-02' }] });
  const day = { workplaceId: appData.meta.activeWorkplaceId, date: '2026-10-01' };
  expect(deleteAttendance(appData, day).attendances).toMatchObject([{ date: '2026-10-02' }]);
});
