import { File } from 'expo-file-system';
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

async function sharePdf({ fileName, html }) {
  const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: MARGINS_POINTS });
  // expo-print gives its output a random name, which the recipient would see.
  const file = prepareExportFile(fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const pdfService = { sharePdf };
