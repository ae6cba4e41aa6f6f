import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { A4_SIZE_POINTS, PAGE_MARGIN_POINTS } from '../../exports/pdf/stylesheet';
import { prepareExportFile } from './cacheFiles';

// Only iOS reads this option. Android takes its margins from the @page rule in the HTML.
const MARGINS_POINTS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

const PRINT_OPTIONS = {
  ...A4_SIZE_POINTS,
  margins: MARGINS_POINTS,
  // Android's WebView otherwise follows the system font size, and tables overflow the page.
  textZoom: 100,
  // The printed file has a random name, and in Expo Go on Android it is outside the readable cache.
  base64: true,
};

async function sharePdf({ fileName, html }) {
  const { base64 } = await printToFileAsync({ html, ...PRINT_OPTIONS });
  const file = prepareExportFile(fileName);
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const pdfService = { sharePdf };
