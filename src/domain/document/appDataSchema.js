import { z } from 'zod';

import { mapValues } from '../../utils/objects';
import { getCollections } from './migrations';
import { idSchema, timestampSchema } from './schemas/fieldSchemas';

function createCollectionSchema({ schema, isOptional }) {
  return isOptional ? z.array(schema).optional() : z.array(schema);
}

/** Validates each record by itself. findIntegrityIssue checks the records against each other. */
export function createAppDataSchema(schemaVersion) {
  return z.object({
    meta: z.object({
      schemaVersion: z.literal(schemaVersion),
      activeWorkplaceId: idSchema.nullable(),
      lastBackupAt: timestampSchema.nullable(),
    }),
    ...mapValues(getCollections(schemaVersion), createCollectionSchema),
  });
}
