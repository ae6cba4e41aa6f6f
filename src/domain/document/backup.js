import { z } from 'zod';

import { createAppDataSchema } from './appDataSchema';
import { findIntegrityIssue } from './integrity';
import { MAX_BACKUP_BYTES } from './limits';
import { getSchemaVersionStatus, migrateAppData } from './migrations';

/** `message` holds field paths and no value from the file. `issue` is `{ code, path }`. */
export class InvalidBackupError extends Error {
  constructor(message, issue) {
    super(message);
    this.name = 'InvalidBackupError';
    this.issue = issue;
  }
}

/** Throws InvalidBackupError when sizeBytes exceeds MAX_BACKUP_BYTES. Call it before reading. */
export function assertBackupSize(sizeBytes) {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new InvalidBackupError(
      `sizeBytes must be at most ${MAX_BACKUP_BYTES}, received ${sizeBytes}`,
      { code: 'file_too_large' },
    );
  }
}

/** Not indented: indentation would take a long history closer to MAX_BACKUP_BYTES. */
export function serializeBackup(appData) {
  return JSON.stringify(appData);
}

function parseJson(text) {
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const jsonText = text.trim();
  if (jsonText === '') {
    throw new InvalidBackupError('Backup text is empty', { code: 'empty_file' });
  }
  try {
    return JSON.parse(jsonText);
  } catch {
    // The SyntaxError is not kept as the cause, because its message quotes the file.
    throw new InvalidBackupError('Backup text is not valid JSON', {
      code: jsonText.startsWith('{') ? 'malformed_json' : 'not_json',
    });
  }
}

function assertSupportedVersion(value) {
  const versionStatus = getSchemaVersionStatus(value);
  if (versionStatus !== 'supported') {
    throw new InvalidBackupError(`meta.schemaVersion is ${versionStatus}`, {
      code: versionStatus === 'newer' ? 'newer_version' : 'unknown_version',
    });
  }
}

/** Returns the document in text without unknown fields or defaults, or throws InvalidBackupError. */
export function parseBackup(text) {
  const value = parseJson(text);
  assertSupportedVersion(value);
  const schema = z.compile(createAppDataSchema(value.meta.schemaVersion));
  const { data: appData, error } = schema.safeParse(value);
  const issue = error ? error.issues[0] : findIntegrityIssue(appData);
  if (issue) {
    throw new InvalidBackupError(`${issue.code} at ${issue.path.join('.')}`, {
      code: issue.code,
      path: issue.path,
    });
  }
  return migrateAppData(appData);
}

/** Returns what the restore confirmation shows for each side. Payouts have no date of their own. */
export function summarizeAppData({ workplaces, treatments, expenses, attendances = [] }) {
  const lastRecordDate = [...treatments, ...expenses, ...attendances].reduce(
    (lastDate, { date }) => (lastDate === null || date > lastDate ? date : lastDate),
    null,
  );
  return {
    workplaceCount: workplaces.length,
    treatmentCount: treatments.length,
    expenseCount: expenses.length,
    lastRecordDate,
  };
}
