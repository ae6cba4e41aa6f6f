import { createEmptyAppData } from '../../../src/domain/document/appData';
import {
  assertBackupSize,
  InvalidBackupError,
  parseBackup,
  serializeBackup,
  serializeRestorableBackup,
} from '../../../src/domain/document/backup';
import { describeIssue } from '../../../src/presenters/backup/describeIssue';
import { REFERENCE_FIXTURES } from '../../fixtures/referenceFixtures';

const [{ appData: basicBackup }] = REFERENCE_FIXTURES;
const backupText = serializeBackup(basicBackup);
const EMPTY_ENTRIES = Array(400_000).fill({});
const OTHER_FILE_REASON = 'It is another kind of file, or it was not saved as UTF-8 text.';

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
    ['a CSV file', '\uFEFFdate,workplace\r\n2026-10-01,Hinoki\r\n', OTHER_FILE_REASON],
    ['UTF-16', Buffer.from(`\uFEFF${backupText}`, 'utf16le').toString(), OTHER_FILE_REASON],
    ['UTF-16 without a BOM', Buffer.from(backupText, 'utf16le').toString(), OTHER_FILE_REASON],
    ['an image', '\uFFFDPNG\r\n\u001A\n\u0000\u0000', OTHER_FILE_REASON],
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

  test('rejects 400,000 empty treatments at the first', () => {
    const text = serializeBackup({ ...basicBackup, treatments: EMPTY_ENTRIES });

    expect(getRejectionReason(text)).toBe('Treatment 1 has a missing or invalid ID.');
  });

  test.each([
    ['treatments', 'optionSnap', EMPTY_ENTRIES],
    ['payTerms', 'tiers', EMPTY_ENTRIES],
    ['payTerms', 'fixedPayByCourseId', { ...EMPTY_ENTRIES }],
  ])('rejects 400,000 entries in %s.0.%s without validating one', (name, fieldName, entries) => {
    const records = [{ ...basicBackup[name][0], [fieldName]: entries }];
    const text = serializeBackup({ ...basicBackup, [name]: records });

    expect(() => parseBackup(text)).toThrow(new RegExp(`at ${name}.0.${fieldName}$`));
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

describe('serializeRestorableBackup', () => {
  const [treatment] = basicBackup.treatments;

  test('returns the text of a valid document', () => {
    expect(serializeRestorableBackup(basicBackup)).toBe(backupText);
  });

  test.each([{ startTime: '25:00' }, { payTermsId: 'unknown' }])(
    'rejects a treatment with %j',
    (fields) => {
      const appData = { ...basicBackup, treatments: [{ ...treatment, ...fields }] };

      expect(() => serializeRestorableBackup(appData)).toThrow(InvalidBackupError);
    },
  );

  test('rejects a document of over 50 MB in UTF-8', () => {
    const treatments = Array(50_000).fill({ ...treatment, note: 'あ'.repeat(200) });

    expect(() => serializeRestorableBackup({ ...basicBackup, treatments })).toThrow(
      'at most 52428800 bytes',
    );
  });
});
