import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { dailyCopyService } from '../../../src/services/device/dailyCopyService';

const PARENT_DIRECTORY = Platform.select({ android: Paths.document, ios: Paths.cache });

async function writeWithFailureIn(methodName, text) {
  jest.spyOn(File.prototype, methodName).mockImplementationOnce(() => {
    throw new Error('process stopped');
  });
  await expect(dailyCopyService.write(text)).rejects.toThrow('process stopped');
}

afterEach(async () => {
  jest.restoreAllMocks();
  await dailyCopyService.remove();
});

test('has no write time before the first write', async () => {
  expect(await dailyCopyService.getWrittenAt()).toBeNull();
});

test('takes the write time from the file', async () => {
  await dailyCopyService.write('copy');
  jest.spyOn(File.prototype, 'lastModified', 'get').mockReturnValue(1_792_759_200_000);

  expect(await dailyCopyService.getWrittenAt()).toEqual(new Date('2026-10-23T12:40:00Z'));
});

test('keeps only the newest copy, where iCloud does not copy it', async () => {
  await dailyCopyService.write('old');
  await dailyCopyService.write('new');

  const files = new Directory(PARENT_DIRECTORY, 'DailyCopy').list();
  expect(files.map((file) => file.textSync())).toEqual(['new']);
});

test.each([
  ['old', 'write'],
  ['old', 'rename'],
  ['new', 'delete'],
])('reads the %s copy after a stop in File.%s', async (expectedText, methodName) => {
  await dailyCopyService.write('old');
  await writeWithFailureIn(methodName, 'new');

  expect(await dailyCopyService.read()).toBe(expectedText);
});

test('overwrites the temporary file of an interrupted write', async () => {
  await writeWithFailureIn('rename', 'interrupted');
  await dailyCopyService.write('new');

  expect(await dailyCopyService.read()).toBe('new');
});

test('reads null after remove', async () => {
  await dailyCopyService.write('copy');
  await dailyCopyService.remove();

  expect(await dailyCopyService.read()).toBeNull();
});

test.each([true, false])('remembers that isCommitted was %s', async (isCommitted) => {
  await dailyCopyService.write('old', { isCommitted: !isCommitted });
  await dailyCopyService.write('new', { isCommitted });

  expect(await dailyCopyService.isCommitted()).toBe(isCommitted);
});

test('takes a schemaVersion 1 copy as committed', async () => {
  const directory = new Directory(PARENT_DIRECTORY, 'DailyCopy');
  directory.create();
  new File(directory, '7.json').write('copy');

  expect(await dailyCopyService.isCommitted()).toBe(true);
});
