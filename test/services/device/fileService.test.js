import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileService } from '../../../src/services/device/fileService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(overrides) {
  await fileService.shareFile({
    fileName: 'backup.json',
    content: '{}',
    fileType: 'json',
    ...overrides,
  });
  const [uri, options] = shareAsync.mock.lastCall;
  return { file: new File(uri), options };
}

function createCacheFile(directoryName, text = 'text') {
  const file = new File(Paths.cache, directoryName, 'file.txt');
  file.parentDirectory.create({ idempotent: true });
  file.write(text);
  return file;
}

describe('shareFile', () => {
  test('writes UTF-8 and keeps the BOM', async () => {
    const { file } = await shareFile({ content: '\uFEFF円' });

    expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xe5, 0x86, 0x86]);
  });

  test('writes bytes unchanged', async () => {
    const { file } = await shareFile({ content: Uint8Array.of(0x89, 0x7e) });

    expect([...(await file.bytes())]).toEqual([0x89, 0x7e]);
  });

  test('replaces a file of the same name', async () => {
    await shareFile({ content: 'first version' });
    const { file } = await shareFile({ content: 'second' });

    expect(await file.text()).toBe('second');
  });

  test.each([
    ['json', 'application/json', 'public.json'],
    ['csv', 'text/csv', 'public.comma-separated-values-text'],
  ])('shares %s with its MIME type and UTI', async (fileType, mimeType, UTI) => {
    const { options } = await shareFile({ fileType });

    expect(options).toEqual({ mimeType, UTI });
  });
});

describe('pickFile', () => {
  // As DocumentPickerModule.kt in Expo Go: Android's cache copy is where the app cannot read it.
  beforeEach(() => {
    const readableUri = createCacheFile('DocumentPicker', '手取り').uri;
    getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
      const isUnreadable = Platform.OS === 'android' && copyToCacheDirectory;
      const uri = isUnreadable ? 'file:///host/cache/DocumentPicker/file.txt' : readableUri;
      return { canceled: false, assets: [{ uri }] };
    });
  });

  test('accepts every file type', async () => {
    await fileService.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  test('resolves to null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickFile()).toBeNull();
  });

  test('measures the picked file', async () => {
    expect((await fileService.pickFile()).sizeBytes).toBe(9);
  });

  test('reads the picked file as text', async () => {
    const pickedFile = await fileService.pickFile();

    expect(await pickedFile.readText()).toBe('手取り');
  });

  test('reads a file that cannot be decoded as U+FFFD', async () => {
    const pickedFile = await fileService.pickFile();
    jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('Unknown text encoding'));

    expect(await pickedFile.readText()).toBe('\uFFFD');
  });

  test('rejects for a file that cannot be read', async () => {
    const pickedFile = await fileService.pickFile();
    await fileService.clearCache();

    await expect(pickedFile.readText()).rejects.toThrow();
  });
});

describe('clearCache', () => {
  test.each(['Exports', 'Print', 'DocumentPicker'])(
    'removes files in %s',
    async (directoryName) => {
      const file = createCacheFile(directoryName);

      await fileService.clearCache();

      expect(file.exists).toBe(false);
    },
  );

  test('keeps the cache files of other modules', async () => {
    const file = createCacheFile('Fonts');

    await fileService.clearCache();

    expect(file.exists).toBe(true);
  });
});
