import { z } from 'zod';
import { defineCommand } from '@/domain/commands/define-command';
import {
  idSchema,
  languageSchema,
  optionalPhoneSchema,
  passwordSchema,
  reasonTextSchema,
} from '@/domain/database/fields';
import { mediaUrlSchema } from '@/domain/media/media';
import { photoSubjectTypeSchema } from './photo-permission';
import { relationshipSchema, ROLES } from './user';

/** An empty `phone` keeps the stored one. `relationship` applies only to a relative who has none. */
export const profileFormSchema = z.object({ phone: optionalPhoneSchema, relationship: relationshipSchema.nullable() });

export const accountCommands = {
  completeProfile: defineCommand({ roles: ROLES, input: profileFormSchema, output: z.null() }),
  updatePreferences: defineCommand({
    roles: ROLES,
    input: z.object({ language: languageSchema, biometricEnabled: z.boolean() }).partial(),
    output: z.null(),
  }),
  setPhoto: defineCommand({
    roles: ROLES,
    statuses: ['active', 'pending'],
    input: z.object({ subjectType: photoSubjectTypeSchema, subjectId: idSchema, photoUrl: mediaUrlSchema }),
    output: z.null(),
  }),
  changePassword: defineCommand({
    roles: ROLES,
    // The password is set after the commit, so a stored acceptance would not prove that it changed.
    replay: 'refuse',
    input: z.object({ newPassword: passwordSchema }),
    output: z.null(),
  }),
  replaceOwnRegistrationCode: defineCommand({
    roles: ROLES,
    replay: 'refuse',
    input: z.object({}),
    output: z.object({ code: z.string() }),
  }),
  requestAccountDeletion: defineCommand({ roles: ROLES, input: z.object({}), output: z.null() }),
  withdrawDeletionRequest: defineCommand({ roles: ROLES, input: z.object({}), output: z.null() }),
  declineDeletionRequest: defineCommand({
    roles: ['admin'],
    input: z.object({ userId: idSchema, reason: reasonTextSchema }),
    output: z.null(),
  }),
  completeDeletionRequest: defineCommand({
    roles: ['admin'],
    input: z.object({ userId: idSchema, successorId: idSchema.nullable() }),
    output: z.null(),
  }),
};
