import { z } from 'zod';

import { mapValues } from '../../utils/objects';
import { SCHEMA_VERSION } from './appData';
import { COLLECTIONS } from './collections';
import { idSchema, timestampSchema } from './schemas/fieldSchemas';

function createCollectionSchema({ schema, isOptional }) {
  return isOptional ? z.array(schema).optional() : z.array(schema);
}

/** Validates each record by itself. findIntegrityIssue checks the records against each other. */
export const appDataSchema = z.object({
  meta: z.object({
    schemaVersion: z.literal(SCHEMA_VERSION),
    activeWorkplaceId: idSchema.nullable(),
    lastBackupAt: timestampSchema.nullable(),
  }),
  ...mapValues(COLLECTIONS, createCollectionSchema),
});
