import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { DAY_MS } from '@/domain/time/duration';

export const LINK_CODE_VALIDITY_MS = 30 * DAY_MS;

const linkCodeSchema = z.object({
  /** The SHA-256 of the code. */
  id: z.string(),
  schoolId: idSchema,
  studentId: idSchema,
  expiresAt: timestampSchema,
});

// A `root` collection, so that the uniqueness check sees the codes of every school.
export const linkCodesCollection = defineCollection('linkCodes', linkCodeSchema, {
  location: 'root',
  retentionMs: LINK_CODE_VALIDITY_MS,
});
