import { dateInput, timeInput } from '../../../src/components/forms/inputSchemas';

describe('dateInput', () => {
  test.each(['2026-12-31', '2028-02-29'])('accepts %s', (date) => {
    expect(dateInput.parse(date)).toBe(date);
  });

  test.each(['2027-02-29', '2026-04-31', '2026-1-5', '2026/01/05'])('rejects %s', (date) => {
    expect(() => dateInput.parse(date)).toThrow('Choose a date that exists.');
  });
});

describe('timeInput', () => {
  test.each(['00:00', '23:59'])('accepts %s', (time) => {
    expect(timeInput.parse(time)).toBe(time);
  });

  test.each(['24:00', '12:60', '9:00', '09:00:00'])('rejects %s', (time) => {
    expect(() => timeInput.parse(time)).toThrow('Choose a time from 00:00 to 23:59.');
  });
});
