import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { pdfService } from '../../../src/services/device/pdfService';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'random-name.pdf');
    file.write(html);
    return { uri: file.uri };
  });
});

test('prints on A4 with margins', async () => {
  await pdfService.sharePdf({ fileName: 'statement.pdf', html: 'October' });

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: 'October',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('shares the PDF under fileName', async () => {
  await pdfService.sharePdf({ fileName: 'statement.pdf', html: 'October' });

  expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}Exports/statement.pdf`, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('replaces a PDF of the same name', async () => {
  await pdfService.sharePdf({ fileName: 'statement.pdf', html: 'first' });
  await pdfService.sharePdf({ fileName: 'statement.pdf', html: 'second' });

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('second');
});
