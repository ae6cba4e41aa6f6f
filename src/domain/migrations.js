import { SCHEMA_VERSION } from './appData';

/** MIGRATIONS[n - 1] turns a version n document into version n + 1, including meta.schemaVersion. */
const MIGRATIONS = [];

/** Returns 'supported', 'newer' or 'invalid' for the meta.schemaVersion of any parsed JSON value. */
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
