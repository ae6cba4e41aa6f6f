import { createEmptyAppData } from '../../../src/domain/document/appData';
import {
  assertBackupSize,
  InvalidBackupError,
  parseBackup,
  serializeBackup,
  summarizeAppData,
} from '../../../src/domain/document/backup';
import { describeIssue } from '../../../src/presenters/describeIssue';
import { REFERENCE_FIXTURES } from '../../fixtures/referenceFixtures';

const [{ appData: basicBackup }] = REFERENCE_FIXTURES;
const backupText = serializeBackup(basicBackup);

function getRejectionReason(text) {
  try {
    parseBackup(text);
  } catch (error) {
    return describeIssue(error.issue);
  }
  return null;
}

describe('parseBackup', () => {
  test.each(REFERENCE_FIXTURES)('returns $name unchanged after serializing', ({ appData }) => {
    expect(parseBackup(serializeBackup(appData))).toEqual(appData);
  });

  test.each([
    ['a BOM', `\uFEFF${backupText}`],
    ['CRLF and tabs', JSON.stringify(basicBackup, null, '\t').replaceAll('\n', '\r\n')],
    [
      'another key order',
      JSON.stringify(Object.fromEntries(Object.entries(basicBackup).reverse())),
    ],
  ])('reads a file with %s', (_, text) => {
    expect(parseBackup(text)).toEqual(basicBackup);
  });

  test.each([
    ['an empty file', '', 'It is empty.'],
    ['a truncated file', backupText.slice(0, 5000), 'It is incomplete or damaged.'],
    ['a CSV file', '\uFEFFdate,workplace\r\n2026-10-01,Hinoki\r\n', 'It is another kind of file.'],
    ['an image', '\uFFFDPNG\r\n\u001A\n\u0000\u0000', 'It is another kind of file.'],
    [
      'a newer version',
      '{"meta":{"schemaVersion":999}}',
      'It was made by a newer version of Tedori, so update the app first.',
    ],
    [
      'a document without a workplace',
      serializeBackup(createEmptyAppData()),
      'It has no workplace.',
    ],
  ])('rejects %s', (_, text, reason) => {
    expect(getRejectionReason(text)).toBe(reason);
  });

  test.each([
    '{}',
    '[]',
    'null',
    '12',
    '{"meta":{"schemaVersion":0}}',
    '{"meta":{"schemaVersion":"1"}}',
  ])('rejects %s for having no known version', (text) => {
    expect(getRejectionReason(text)).toBe('It has no Tedori backup version that this app knows.');
  });

  test('does not quote malformed text in the error message', () => {
    expect(() => parseBackup('{"name": Hinoki}')).toThrow(/^Backup text is not valid JSON$/);
  });
});

describe('assertBackupSize', () => {
  test('accepts exactly 50 MB', () => {
    expect(() => assertBackupSize(52428800)).not.toThrow();
  });

  test('rejects one byte over 50 MB', () => {
    expect(() => assertBackupSize(52428801)).toThrow(InvalidBackupError);
  });
});

describe('summarizeAppData', () => {
  test('counts workplaces, treatments and expenses', () => {
    expect(summarizeAppData(basicBackup)).toMatchObject({
      workplaceCount: 2,
      treatmentCount: 30,
      expenseCount: 6,
    });
  });

  test.each(['treatments', 'expenses', 'attendances'])(
    'finds the last date in unsorted %s',
    (collectionName) => {
      const appData = {
        ...basicBackup,
        [collectionName]: [{ date: '2030-05-02' }, { date: '2030-05-01' }],
      };

      expect(summarizeAppData(appData).lastRecordDate).toBe('2030-05-02');
    },
  );

  test('has a null lastRecordDate without records', () => {
    expect(summarizeAppData(createEmptyAppData()).lastRecordDate).toBeNull();
  });
});
