import { screen } from '@testing-library/react-native';

import { buildAppData } from '../../builders';
import {
  expectHeading,
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  loadStoredAppData,
  openSetting,
  openTab,
  pickBackupFile,
  pressButtons,
  renderApp,
} from '../support';

const PHONE_DATA = buildAppData({ treatments: [{}, {}], expenses: [{}] });
const BACKUP_DATA = buildAppData({
  workplace: { name: 'Lavender' },
  treatments: [{ date: '2026-10-05' }],
});
const BACKUP_TEXT = JSON.stringify(BACKUP_DATA);

function serializeWith(fields) {
  return JSON.stringify({ ...BACKUP_DATA, ...fields });
}

function serializeWithTreatment(fields) {
  return serializeWith({ treatments: [{ ...BACKUP_DATA.treatments[0], ...fields }] });
}

describe('from Settings', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ appData: PHONE_DATA });
  });

  test('confirms with the counts and last dates of both sides', async () => {
    await pickBackupFile(services, BACKUP_TEXT);

    expectText('2 treatments · 1 expense · 1 workplace Last record 23 Oct 2026');
    expectText('1 treatment · 0 expenses · 1 workplace Last record 5 Oct 2026');
  });

  test('changes nothing when the confirmation is cancelled', async () => {
    await pickBackupFile(services, BACKUP_TEXT);

    await pressButtons('Cancel');

    expect(await loadStoredAppData(services)).toEqual(PHONE_DATA);
  });

  test('shows nothing when the picker is cancelled', async () => {
    await openSetting('Restore');

    expectHeading('Settings');
    expectNoText(/Could not|restored/);
  });

  test('shows a busy state while the file is read', async () => {
    const pendingFile = { sizeBytes: 100, readText: () => new Promise(() => {}) };
    jest.spyOn(services.files, 'pickFile').mockResolvedValue(pendingFile);

    await openSetting('Restore');

    expectText('Checking the backup…');
  });

  test('accepts a BOM, CRLF and indentation', async () => {
    const text = `\uFEFF${JSON.stringify(BACKUP_DATA, null, 4).replaceAll('\n', '\r\n')}`;

    await pickBackupFile(services, text);
    await pressButtons('Restore');

    expect(await loadStoredAppData(services)).toEqual(BACKUP_DATA);
  });

  test('keeps a stored commission instead of recalculating it', async () => {
    await pickBackupFile(services, serializeWithTreatment({ commissionYen: 4321 }));
    await pressButtons('Restore');

    await openTab('Calendar');
    expectLabels('October take-home, 4,321 yen');
  });

  describe('when there is no room for a copy', () => {
    beforeEach(async () => {
      await pickBackupFile(services, BACKUP_TEXT);
      services.storage.setCapacity(JSON.stringify(PHONE_DATA).length * 1.5);
      await pressButtons('Restore');
    });

    test('stops, says so and keeps the current data', async () => {
      expectHeading('Could not keep a copy');
      await pressButtons('Cancel');

      expect(await loadStoredAppData(services)).toEqual(PHONE_DATA);
    });

    test('shows no error toast beside the dialog', () => {
      expect(
        screen.queryByText('Could not save, try again', { includeHiddenElements: true }),
      ).toBeNull();
    });

    test('goes on without one after a second confirmation', async () => {
      await pressButtons('Restore without a copy');

      expect(await loadStoredAppData(services)).toEqual(BACKUP_DATA);
    });
  });

  test('recovers the valid records of an invalid backup', async () => {
    const [treatment, otherTreatment] = PHONE_DATA.treatments;
    const treatments = [treatment, { ...otherTreatment, startTime: '25:00' }];
    await pickBackupFile(services, JSON.stringify({ ...PHONE_DATA, treatments }));

    await pressButtons('See what can be recovered');
    expectText(/^1 treatment can be recovered\. 1 cannot\./);
    await pressButtons('Recover');

    expect((await loadStoredAppData(services)).treatments).toEqual([treatment]);
  });

  test('offers no recovery of a file without a valid record', async () => {
    await pickBackupFile(services, serializeWith({ treatments: Array(400_000).fill({}) }));

    expectHeading('This file is not a valid backup');
    expectNoText('See what can be recovered');
  });

  test('refuses a file over 50 MB whose size the phone does not report', async () => {
    services.files.setPickedFile({ text: BACKUP_TEXT.padEnd(50 * 1024 * 1024 + 1), sizeBytes: 0 });

    await openSetting('Restore');

    expectText('It is larger than 50 MB. Nothing was changed.');
  });

  test('refuses a file over 50 MB before reading it', async () => {
    services.files.setPickedFile({ text: BACKUP_TEXT, sizeBytes: 50 * 1024 * 1024 + 1 });

    await openSetting('Restore');

    expectText('It is larger than 50 MB. Nothing was changed.');
    expect(services.files.readCount).toBe(0);
  });

  test('does not call a file invalid when reading it fails', async () => {
    const unreadableFile = { sizeBytes: 100, readText: () => Promise.reject(new Error('EACCES')) };
    jest.spyOn(services.files, 'pickFile').mockResolvedValue(unreadableFile);

    await openSetting('Restore');

    expectText('Could not read the file, try again');
  });

  test.each([
    ['an empty file', '', /It is empty/],
    ['a truncated file', BACKUP_TEXT.slice(0, 200), /incomplete or damaged/],
    ['{}', '{}', /no Tedori backup version/],
    ['[]', '[]', /no Tedori backup version/],
    ['null', 'null', /no Tedori backup version/],
    ['a CSV', 'date,workplace\r\n2026-10-23,Lavender', /another kind of file/],
    ['an image', '\x89PNG\r\n\x1a\n', /another kind of file/],
    ['a newer version', serializeWith({ meta: { schemaVersion: 999 } }), /newer version of Tedori/],
    ['no workplace', serializeWith({ workplaces: [] }), /It has no workplace/],
    [
      'a duplicate id',
      serializeWith({ courses: [...BACKUP_DATA.courses, ...BACKUP_DATA.courses] }),
      /Course 2 has the same ID/,
    ],
    ['a dangling reference', serializeWithTreatment({ courseId: 'missing' }), /no matching course/],
    ['30 February', serializeWithTreatment({ date: '2026-02-30' }), /date that does not exist/],
    ['a negative price', serializeWithTreatment({ coursePriceSnap: -1 }), /invalid price/],
    ['a fractional price', serializeWithTreatment({ coursePriceSnap: 0.5 }), /invalid price/],
  ])('refuses %s with its cause', async (_description, text, expectedCause) => {
    await pickBackupFile(services, text);

    expectHeading('This file is not a valid backup');
    expectText(expectedCause);
    expect(await loadStoredAppData(services)).toEqual(PHONE_DATA);
  });
});

describe('from first run', () => {
  test('opens the calendar of the backup, even after a name was typed', async () => {
    const { files } = await renderApp();
    await fillFields({ 'Workplace name': 'Salon Hinoki' });
    files.setPickedFile({ text: BACKUP_TEXT });

    await pressButtons('Restore from a backup', 'Restore');

    expectLabels('Workplace, Lavender', 'October take-home, 5,000 yen');
  });

  test('stays on first run after an invalid file', async () => {
    const { files, storage } = await renderApp();
    files.setPickedFile({ text: '{}' });

    await pressButtons('Restore from a backup', 'OK');

    expectLabels('Start tracking');
    expect(storage.values.size).toBe(0);
  });
});
