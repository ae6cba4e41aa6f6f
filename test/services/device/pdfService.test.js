import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { pdfService } from '../../../src/services/device/pdfService';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// As PrintModule.kt in Expo Go: the file is where the app cannot read it, and base64 is opt-in.
beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html, base64 }) => ({
    uri: 'file:///host/cache/Print/random-name.pdf',
    base64: base64 ? Buffer.from(html).toString('base64') : null,
  }));
});

test('prints on A4 with margins', async () => {
  await pdfService.sharePdf({ fileName: 'statement.pdf', html: 'October' });

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      html: 'October',
      width: 595,
      height: 842,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
    }),
  );
});

test('ignores the system font size', async () => {
  await pdfService.sharePdf({ fileName: 'statement.pdf', html: 'October' });

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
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
