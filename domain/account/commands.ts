import { z } from 'zod';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema, languageSchema } from '@/domain/database/fields';
import { mediaUrlSchema } from '@/domain/media/media';
import { photoSubjectTypeSchema } from './photo-permission';
import { ROLES } from './user';

export const accountCommands = {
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
};
