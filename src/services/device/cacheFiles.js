import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'Exports';

// expo-print and expo-document-picker choose the last two names in their native code.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** Returns the cache location for a file to share, creating its parent directory. */
export function prepareExportFile(fileName) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/**
 * Removes exported, printed and picked files. It runs at start-up, not after sharing, because the
 * receiving app can still be reading a file when the share sheet closes.
 */
export async function clearCache() {
  for (const directoryName of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
