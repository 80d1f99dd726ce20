import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, nameSchema } from '@/domain/database/fields';

export const MAX_FAMILY_MEMBER_COUNT = 20;
export const MAX_FAMILY_STUDENT_COUNT = 20;

const familySchema = z.object({
  id: idSchema,
  /** The surname alone, such as "Ruiz". */
  name: nameSchema,
  masterUserId: idSchema,
  /** Every user of the family who is not deleted, including the master. */
  memberIds: z.array(idSchema),
});
export type Family = z.infer<typeof familySchema>;
export const familiesCollection = defineCollection('families', familySchema);

/** The students of one family that a pickup request or an authorization covers. */
export const studentSelectionSchema = z
  .array(idSchema)
  .min(1, 'chooseOne')
  .max(MAX_FAMILY_STUDENT_COUNT, 'tooMany')
  .transform((studentIds) => [...new Set(studentIds)]);
