import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, languageSchema, nameSchema, timestampSchema } from '@/domain/database/fields';

export const schoolPolicySchema = z.object({
  tempAuthMaxHours: z.number().int().min(1).max(720),
  requireExitValidationDefault: z.boolean(),
  photoCapture: z.enum(['staff', 'family', 'both']),
  isRelativeAuthorizationEnabled: z.boolean(),
  /** Minutes after the exit time at which a student on campus counts as not collected. */
  notCollectedAfterMinutes: z.number().int().min(1).max(240),
});
export type SchoolPolicy = z.infer<typeof schoolPolicySchema>;

export const DEFAULT_SCHOOL_POLICY: SchoolPolicy = {
  tempAuthMaxHours: 24,
  requireExitValidationDefault: true,
  photoCapture: 'both',
  isRelativeAuthorizationEnabled: false,
  notCollectedAfterMinutes: 20,
};

export const schoolSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** IANA name. */
  timeZone: z.string(),
  /** Language of the people who have not registered. */
  language: languageSchema,
  policy: schoolPolicySchema,
  attendanceStatusVisible: z.boolean(),
  /** The school's own notice; empty until an admin writes one. */
  privacyNotice: z.string(),
  createdAt: timestampSchema,
});
export type School = z.infer<typeof schoolSchema>;
export const schoolsCollection = defineCollection('schools', schoolSchema, { location: 'root' });
