import { toClockTime, toShiftMinutes } from '../../src/domain/times';

test.each([
  ['04:59', undefined, 1739],
  ['05:00', undefined, 300],
  ['02:00', 6, 1560],
  ['06:00', 6, 360],
])(
  'toShiftMinutes of %s with a dayCutoffHour of %s is %i',
  (time, dayCutoffHour, expectedMinutes) => {
    expect(toShiftMinutes(time, { dayCutoffHour })).toBe(expectedMinutes);
  },
);

test.each([
  [545, '09:05'],
  [1440, '00:00'],
  [1560, '02:00'],
])('toClockTime of minute %i is %s', (shiftMinutes, expectedTime) => {
  expect(toClockTime(shiftMinutes)).toBe(expectedTime);
});
