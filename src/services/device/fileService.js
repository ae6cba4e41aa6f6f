import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { clearCache, prepareExportFile } from './cacheFiles';

const REPLACEMENT_CHARACTER = '\uFFFD';

const SHARE_OPTIONS_BY_FILE_TYPE = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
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

/** Rejects only when the file cannot be read. Bytes that are not text read as U+FFFD. */
async function readText(file) {
  try {
    return await file.text();
  } catch {
    // iOS also rejects text() for a file that it cannot decode, such as an image.
    await file.bytes();
    return REPLACEMENT_CHARACTER;
  }
}

/** Resolves to null when cancelled. `sizeBytes` is 0 when an Android provider reports no size. */
async function pickFile() {
  // In Expo Go, Android's copy is outside the readable cache, so its content:// URI is read instead.
  const result = await getDocumentAsync({
    type: '*/*',
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  if (result.canceled) return null;

  const file = new File(result.assets[0].uri);
  return { sizeBytes: file.size, readText: () => readText(file) };
}

export const fileService = { shareFile, pickFile, clearCache };
