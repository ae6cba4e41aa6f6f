import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { clearCache, prepareExportFile } from './cacheFiles';

const SHARE_OPTIONS_BY_FILE_TYPE = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/**
 * `content` is a Uint8Array, or a string to write as UTF-8. Resolves when the share sheet closes,
 * whether the user shared the file or cancelled.
 */
async function shareFile({ fileName, fileType, content }) {
  const file = prepareExportFile(fileName);
  // Written as bytes so that no native string conversion can drop a leading BOM.
  file.write(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  await shareAsync(file.uri, SHARE_OPTIONS_BY_FILE_TYPE[fileType]);
}

/** Resolves to null when cancelled. On iOS, readText can reject when the file is not text. */
async function pickFile() {
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (result.canceled) return null;

  // The cache copy is a file:// URI with a known size; a content:// provider may report none.
  const file = new File(result.assets[0].uri);
  return { sizeBytes: file.size, readText: () => file.text() };
}

export const fileService = { shareFile, pickFile, clearCache };
