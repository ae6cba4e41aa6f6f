import { markBackedUp } from '../../../../src/domain/edits/lastBackup';
import {
  countDaysSinceBackup,
  isBackupOverdue,
  shouldShowBackupReminder,
} from '../../../../src/domain/reports/calendar/backupReminder';
import { buildAppData } from '../../../builders';

const setupAt = new Date(2026, 7, 1, 12);
const appData = buildAppData({ treatments: [{ date: '2026-09-01' }], now: setupAt });
const backedUpAppData = markBackedUp(appData, new Date(2026, 8, 10, 23, 30));

describe('countDaysSinceBackup', () => {
  test('is null before the first backup', () => {
    expect(countDaysSinceBackup(appData, '2026-09-11')).toBeNull();
  });

  test('counts local calendar days', () => {
    expect(countDaysSinceBackup(backedUpAppData, '2026-09-11')).toBe(1);
  });
});

describe('isBackupOverdue', () => {
  test.each([
    ['2026-09-30', false],
    ['2026-10-01', true],
  ])('counts 30 days from the first record: on %s it is %s', (today, expected) => {
    expect(isBackupOverdue(appData, today)).toBe(expected);
  });

  test.each([
    ['2026-10-09', false],
    ['2026-10-10', true],
  ])('counts 30 days from the last backup: on %s it is %s', (today, expected) => {
    expect(isBackupOverdue(backedUpAppData, today)).toBe(expected);
  });

  test('counts from a pay item like any other record', () => {
    const payItemAppData = buildAppData({ payItems: [{ date: '2026-09-01' }], now: setupAt });
    expect(isBackupOverdue(payItemAppData, '2026-10-01')).toBe(true);
  });

  test('is false with no records', () => {
    expect(isBackupOverdue(buildAppData({ now: setupAt }), '2026-10-23')).toBe(false);
  });

  test('is false for an old record that was entered on the first day', () => {
    const newAppData = buildAppData({ treatments: [{ date: '2026-01-05' }] });
    expect(isBackupOverdue(newAppData, '2026-10-23')).toBe(false);
  });
});

test.each([
  [null, true],
  ['2026-10-17', false],
  ['2026-10-16', true],
])(
  'on 23 October, shouldShowBackupReminder with a dismissedDate of %s is %s',
  (dismissedDate, expected) => {
    expect(shouldShowBackupReminder(appData, { today: '2026-10-23', dismissedDate })).toBe(
      expected,
    );
  },
);

describe('after the clock was a year ahead', () => {
  const futureAppData = markBackedUp(appData, new Date(2027, 9, 23, 12));

  test('the backup counts as none', () => {
    expect(countDaysSinceBackup(futureAppData, '2026-10-23')).toBeNull();
  });

  test('a backup is overdue', () => {
    expect(isBackupOverdue(futureAppData, '2026-10-23')).toBe(true);
  });

  test('the dismissal counts as none', () => {
    const dates = { today: '2026-10-23', dismissedDate: '2027-10-23' };

    expect(shouldShowBackupReminder(appData, dates)).toBe(true);
  });
});
