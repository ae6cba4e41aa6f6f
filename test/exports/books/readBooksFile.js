import { TextDecoder } from 'node:util';

import Papa from 'papaparse';

import { buildBooksFile } from '../../../src/exports/books/booksFile';

/**
 * Returns the text of the 2026 file in `format`, with any BOM. Node's 'shift_jis' is CP932, and
 * shares no code with the app's encoder.
 */
export function readBooksText(appData, format) {
  const decoder = new TextDecoder(format === 'yayoi' ? 'shift_jis' : 'utf-8', {
    fatal: true,
    ignoreBOM: true,
  });
  return decoder.decode(buildBooksFile(appData, { year: '2026', format }));
}

/** Returns the cells of each row after any header. */
export function readBooksRows(appData, format) {
  const options = { delimiter: ',', newline: '\r\n', skipEmptyLines: true };
  const { data } = Papa.parse(readBooksText(appData, format), options);
  return format === 'yayoi' ? data : data.slice(1);
}
