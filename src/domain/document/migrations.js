import { SCHEMA_VERSION } from './appData';

/** MIGRATIONS[n - 1] upgrades a version n document, and sets meta.schemaVersion to n + 1. */
const MIGRATIONS = [];

/** Returns 'supported', 'newer' or 'invalid' for the meta.schemaVersion of any JSON value. */
export function getSchemaVersionStatus(value) {
  const schemaVersion = value?.meta?.schemaVersion;
  if (!Number.isInteger(schemaVersion) || schemaVersion < 1) {
    return 'invalid';
  }
  return schemaVersion > SCHEMA_VERSION ? 'newer' : 'supported';
}

/** Upgrades appData, whose version status must be 'supported', to SCHEMA_VERSION. */
export function migrateAppData(appData) {
  return MIGRATIONS.slice(appData.meta.schemaVersion - 1).reduce(
    (migratedAppData, migrate) => migrate(migratedAppData),
    appData,
  );
}
