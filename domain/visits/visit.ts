import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, nameSchema, schoolDaySchema, timestampSchema } from '@/domain/database/fields';
import { mediaUrlSchema } from '@/domain/media/media';

export const visitSchema = z.object({
  /** Also the `id` in `qrToken`. */
  id: idSchema,
  kind: z.enum(['visitor', 'supplier']),
  name: nameSchema,
  photoUrl: mediaUrlSchema.nullable(),
  organization: z.string(),
  host: z.string(),
  purpose: z.string(),
  code: z.string(),
  qrToken: z.string(),
  schoolDay: schoolDaySchema,
  validTo: timestampSchema,
  createdBy: idSchema,
  createdAt: timestampSchema,
});
export type Visit = z.infer<typeof visitSchema>;
export const visitsCollection = defineCollection('visits', visitSchema, { isReplicated: true });
