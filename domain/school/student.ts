import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, nameSchema, timestampSchema } from '@/domain/database/fields';
import { mediaUrlSchema } from '@/domain/media/media';

export const MAX_EXTERNAL_ID_LENGTH = 64;

export const studentSchema = z.object({
  id: idSchema,
  familyId: idSchema.nullable(),
  /** The student's id in the school's roster. */
  externalId: z.string().nullable(),
  status: z.enum(['enrolled', 'withdrawn']),
  name: nameSchema,
  photoUrl: mediaUrlSchema.nullable(),
  groupId: idSchema.nullable(),
  exitScheduleId: idSchema.nullable(),
  mayLeaveAlone: z.boolean(),
  /** The `id` in the QR token of the student's card. */
  qrSubjectId: idSchema,
  nfcTagId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Student = z.infer<typeof studentSchema>;
export const studentsCollection = defineCollection('students', studentSchema);
