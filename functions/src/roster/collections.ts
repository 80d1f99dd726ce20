import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { DAY_MS } from '@/domain/time/duration';
import { computeSha256 } from '@/functions/src/codes/sha256';

/** Maps a key from a roster to the users or families that it named. It outlives a deleted account, so the key is hashed. */
export const rosterLinksCollection = defineCollection(
  'rosterLinks',
  z.object({ id: idSchema, recordIds: z.array(idSchema) }),
);

export function getLinkId(schoolId: string, key: string): string {
  return computeSha256(`${schoolId}:${key}`);
}

/** Keyed by family id. */
export const rosterFamiliesCollection = defineCollection(
  'rosterFamilies',
  z.object({ id: idSchema, importedUserIds: z.array(idSchema) }),
);

/** One committed batch. A withdrawal is checked against all batches of its import. */
export const rosterBatchesCollection = defineCollection(
  'rosterBatches',
  z.object({
    id: idSchema,
    batchCount: z.number(),
    /** When the import found the school with no student and no family. Null if it had any. */
    emptySchoolAt: timestampSchema.nullable(),
    listedStudentIds: z.array(idSchema),
    hasUnidentifiedRow: z.boolean(),
  }),
  { retentionMs: DAY_MS },
);

export function getBatchId(importId: string, batchIndex: number): string {
  return `${importId}_${batchIndex}`;
}
