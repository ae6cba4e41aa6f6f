import { getDay } from '../../../../src/domain/pay/days';
import { suggestShift } from '../../../../src/domain/reports/suggestions/shifts';
import { appendWorkplace, buildAppData } from '../../../builders';

const DAY_SHIFT = { startTime: '10:00', endTime: '17:00' };
const NIGHT_SHIFT = { startTime: '18:00', endTime: '02:00' };

function suggestToday(appData) {
  const day = getDay(appData, { date: '2026-10-23', workplaceId: appData.meta.activeWorkplaceId });
  return suggestShift(appData, day);
}

test('suggests the last earlier shift that has hours', () => {
  const attendances = [
    { date: '2026-10-20', ...NIGHT_SHIFT },
    { date: '2026-10-10', ...DAY_SHIFT },
    { date: '2026-10-22' },
    { date: '2026-10-25', ...DAY_SHIFT },
  ];
  expect(suggestToday(buildAppData({ attendances }))).toEqual(NIGHT_SHIFT);
});

test('suggests a later shift when there is no earlier one', () => {
  const attendances = [{ date: '2026-10-25', ...DAY_SHIFT }];
  expect(suggestToday(buildAppData({ attendances }))).toEqual(DAY_SHIFT);
});

test('suggests the span of the day’s treatments for a first shift', () => {
  const treatments = [{ startTime: '01:00' }, { startTime: '18:00' }];
  expect(suggestToday(buildAppData({ treatments }))).toEqual(NIGHT_SHIFT);
});

test('ignores the shifts of other workplaces', () => {
  const appData = appendWorkplace(buildAppData(), { attendances: [NIGHT_SHIFT] });
  expect(suggestToday(appData)).toEqual({ startTime: '12:00', endTime: '20:00' });
});
