import { markBackedUp } from '../../../src/domain/edits/lastBackup';
import {
  formatAppDataSummary,
  formatLastBackup,
} from '../../../src/presenters/backup/backupCaptions';
import { buildAppData } from '../../builders';
import { DEFAULT_NOW } from '../../fakes/createFakeClock';

describe('formatLastBackup', () => {
  test('says when there has been none', () => {
    expect(formatLastBackup(buildAppData(), '2026-10-23')).toBe('No backup yet');
  });

  test.each([
    ['2026-10-23', 'Last backup today'],
    ['2026-10-25', 'Last backup 2 days ago'],
  ])('on %s is "%s"', (today, expectedText) => {
    expect(formatLastBackup(markBackedUp(buildAppData(), DEFAULT_NOW), today)).toBe(expectedText);
  });
});

describe('formatAppDataSummary', () => {
  test('has the counts and the date of the last record', () => {
    expect(formatAppDataSummary(buildAppData({ treatments: [{}, {}], expenses: [{}] }))).toBe(
      '2 treatments · 1 expense · 1\u00A0workplace\nLast record 23 Oct 2026',
    );
  });

  test('has no date when there is no record', () => {
    expect(formatAppDataSummary(buildAppData())).toBe(
      '0 treatments · 0 expenses · 1\u00A0workplace',
    );
  });
});
