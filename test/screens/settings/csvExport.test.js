import { archiveWorkplace } from '../../../src/domain/edits/workplaces';
import { appendWorkplace, buildAppData, getByName } from '../../builders';
import {
  expectLabels,
  expectText,
  openSetting,
  pickWorkplace,
  pressButtons,
  renderApp,
  selectRadio,
} from '../support';

async function renderCsvExport(appData) {
  const { files } = await renderApp({ appData });
  await openSetting('Export CSV');
  return files;
}

describe('with a second, archived workplace', () => {
  const SECOND_NAME = 'ほぐし処 みどり';
  let files;

  beforeEach(async () => {
    const appData = appendWorkplace(
      buildAppData({ treatments: [{}, { date: '2026-03-10' }], expenses: [{}] }),
      { treatments: [{ date: '2026-10-05' }] },
    );
    files = await renderCsvExport(
      archiveWorkplace(appData, getByName(appData.workplaces, SECOND_NAME).id),
    );
  });

  function listExportedDates() {
    return files.sharedFiles[0].content.match(/^[\d-]{10}/gm);
  }

  test('exports this month at all workplaces by default', async () => {
    await pressButtons('Export');

    const content = [
      '\uFEFFdate,workplace,type,course,customer type,options,sales,commission,expense',
      '2026-10-05,ほぐし処 みどり,treatment,Standard 60,Walk-in,,10000,5000,',
      '2026-10-23,Salon Hinoki,treatment,Standard 60,Walk-in,,10000,5000,',
      '2026-10-23,Salon Hinoki,expense,Transport,,,,,1000',
    ].join('\r\n');
    expect(files.sharedFiles).toEqual([
      { fileName: 'tedori-records-2026-10-all-workplaces.csv', fileType: 'csv', content },
    ]);
  });

  test('counts the records that it will export', () => {
    expectText('2 treatments · 1 expense');
  });

  test('exports a year', async () => {
    await selectRadio('Year');
    await pressButtons('Export');

    expect(listExportedDates()).toEqual(['2026-03-10', '2026-10-05', '2026-10-23', '2026-10-23']);
  });

  test('exports one workplace under its name', async () => {
    await pickWorkplace(SECOND_NAME);
    await pressButtons('Export');

    expect(listExportedDates()).toEqual(['2026-10-05']);
    expect(files.sharedFiles[0].fileName).toBe('tedori-records-2026-10-ほぐし処-みどり.csv');
  });
});

test('a month whose only record is an unpaid attendance has no records', async () => {
  const files = await renderCsvExport(buildAppData({ attendances: [{}] }));

  await pressButtons('Export');

  expectText('No records in this period.');
  expect(files.sharedFiles).toEqual([]);
});

test('a month whose only record is other pay is exported', async () => {
  const files = await renderCsvExport(buildAppData({ payItems: [{}] }));

  await pressButtons('Export');

  expect(files.sharedFiles[0].content).toContain(',other pay,');
});

test('leads to the books of the selected year', async () => {
  await renderCsvExport(buildAppData({ treatments: [{}] }));

  await pressButtons(/^Books for your tax return/);

  expectLabels('Year, All workplaces · 2026');
});
