import { SCHEMA_VERSION } from './appData';
import { COLLECTIONS } from './collections';
import { migrateFromVersion1, VERSION_1_COLLECTIONS } from './version1';

/**
 * MIGRATIONS[n - 1] describes version n: the `collections` that its documents are validated with,
 * and `migrate`, which returns such a document as version n + 1.
 */
const MIGRATIONS = [{ collections: VERSION_1_COLLECTIONS, migrate: migrateFromVersion1 }];

/** Returns COLLECTIONS as it is in a supported `schemaVersion`. */
export function getCollections(schemaVersion) {
  return schemaVersion === SCHEMA_VERSION ? COLLECTIONS : MIGRATIONS[schemaVersion - 1].collections;
}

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
    (migratedAppData, { migrate }) => migrate(migratedAppData),
    appData,
  );
}
