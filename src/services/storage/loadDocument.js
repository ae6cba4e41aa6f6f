import { hasAppDataShape } from '../../domain/document/appData';
import { getSchemaVersionStatus, migrateAppData } from '../../domain/document/migrations';

/** Resolves to { status }, with the migrated content or any error thrown. Never rejects. */
export async function loadDocument(pagedDocument) {
  // If this load finds damage, a later write must not reuse pages that were intact before.
  pagedDocument.invalidateLayout();
  try {
    const { hasRootKey, root } = await pagedDocument.readRoot();
    if (root === undefined) {
      const isRootLost = !hasRootKey && (await pagedDocument.hasPages());
      return { status: isRootLost ? 'unreadable' : 'empty' };
    }

    // Checked before the pages are read, because a newer version may lay them out differently.
    const versionStatus = getSchemaVersionStatus(root);
    if (versionStatus !== 'supported') {
      return { status: versionStatus === 'newer' ? 'unsupportedSchemaVersion' : 'unreadable' };
    }

    const content = migrateAppData(await pagedDocument.readContent(root));
    return hasAppDataShape(content) ? { status: 'loaded', content } : { status: 'unreadable' };
  } catch (error) {
    return { status: 'unreadable', error };
  }
}
