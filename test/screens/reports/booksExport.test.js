import { buildBooksFile } from '../../../src/exports/books/booksFile';
import { buildAppData } from '../../builders';
import {
  expectLabels,
  expectNoLabel,
  expectText,
  openYearReport,
  pressButtons,
  renderApp,
  selectRadio,
} from '../support';

const appData = buildAppData({ treatments: [{}], expenses: [{ payee: '髙島屋' }] });
let services;

beforeEach(async () => {
  services = await renderApp({ appData });
  await openYearReport();
  await pressButtons(/^Tax summary/, 'Export books');
});

test('exports the book as a PDF by default', async () => {
  await pressButtons('Export');

  expect(services.pdf.sharedPdfs).toEqual([
    { fileName: 'tedori-book-2026-all-workplaces.pdf', html: expect.stringContaining('髙島屋') },
  ]);
});

test.each([
  ['Book 帳簿 as CSV', 'book', 'tedori-book-2026-all-workplaces.csv'],
  ['freee', 'freee', 'tedori-freee-2026-all-workplaces.csv'],
  ['Money Forward', 'moneyForward', 'tedori-money-forward-2026-all-workplaces.csv'],
  ['やよい', 'yayoi', 'tedori-yayoi-2026-all-workplaces.csv'],
])('%s shares the bytes of the %s format', async (title, format, fileName) => {
  await selectRadio(new RegExp(`^${title}, `));
  await pressButtons('Export');

  const content = buildBooksFile(appData, { year: '2026', format });
  expect(services.files.sharedFiles).toEqual([{ fileName, fileType: 'csv', content }]);
});

test('tells a freee user that cash includes the tax withheld', async () => {
  await selectRadio(/^freee/);

  expectText(/現金 then includes the tax withheld/);
});

test('says that the files assume no consumption tax', () => {
  expectText(/exempt from consumption tax/);
});

test('an empty year says so, and offers no file', async () => {
  await pressButtons(/^Year, /);
  await selectRadio('2025');

  expectText('No records in this period.');
  expectNoLabel('Export');
});

test('an empty year leads to another', async () => {
  await pressButtons(/^Year, /);
  await selectRadio('2025');

  await pressButtons('Choose another year');
  await selectRadio('2026');

  expectLabels('Export');
});

test('is busy until the file is ready', async () => {
  jest.spyOn(services.pdf, 'sharePdf').mockReturnValue(new Promise(() => {}));

  await pressButtons('Export');

  expectText('Preparing the file…');
});

test('shows an error when the file cannot be written', async () => {
  jest.spyOn(services.pdf, 'sharePdf').mockRejectedValue(new Error('No space left on device'));

  await pressButtons('Export');

  expectText('Could not create the file, try again');
});
