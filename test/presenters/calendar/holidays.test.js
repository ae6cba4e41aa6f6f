import { getHolidayName } from '../../../src/presenters/calendar/holidays';

test('names a public holiday in English and Japanese', () => {
  expect(getHolidayName('2026-11-03')).toBe('National Culture Day 文化の日');
});

test('names a substitute holiday', () => {
  expect(getHolidayName('2026-05-06')).toBe('Holiday in lieu こどもの日 振替休日');
});

test.each(['2026-11-02', '2026-11-04', '2051-01-01'])('returns undefined for %s', (date) => {
  expect(getHolidayName(date)).toBeUndefined();
});
