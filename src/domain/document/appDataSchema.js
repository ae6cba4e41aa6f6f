import { z } from 'zod';

import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import { idSchema, timestampSchema } from './schemas/fieldSchemas';

export const metaSchema = z.object({
  schemaVersion: z.int(),
  activeWorkplaceId: idSchema.nullable(),
  lastBackupAt: timestampSchema.nullable(),
});

/** Returns the compiled schema of one record of `collection`, which is an entry of COLLECTIONS. */
export const getRecordSchema = memoizeByIdentity((collection) => z.compile(collection.schema));
