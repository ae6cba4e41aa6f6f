import { parseBackup } from '../../../src/domain/document/backup';
import { createRange } from '../../../src/utils/arrays';
import { buildAppData } from '../../builders';
import { expectHeading, openSetting, pressButtons, renderApp } from '../support';

const APP_DATA = buildAppData({ treatments: [{ date: '2024-01-10' }] });
const [TREATMENT] = APP_DATA.treatments;

async function createBackupOf(treatments) {
  const { files } = await renderApp({ appData: { ...APP_DATA, treatments } });
  await openSetting('Back up');
  await pressButtons('Create backup file');
  return files;
}

test('a damaged record leads to recovery, and then to a file that restores', async () => {
  const files = await createBackupOf([
    TREATMENT,
    { ...TREATMENT, id: 'other', startTime: '25:00' },
  ]);
  expectHeading('Some records are damaged');

  await pressButtons('See what can be recovered', 'Recover', 'Create backup file');

  expect(files.sharedFiles.map(({ content }) => parseBackup(content).treatments)).toEqual([
    [TREATMENT],
  ]);
});

test('records of over 50 MB get a message instead of a file', async () => {
  const note = 'あ'.repeat(200);
  const files = await createBackupOf(
    createRange(0, 50_000).map((index) => ({ ...TREATMENT, id: `id-${index}`, note })),
  );

  expectHeading('Too many records for one backup');
  expect(files.sharedFiles).toEqual([]);
});
