import { z } from 'zod';

import { ROLES, roleSchema } from '@/domain/account/user';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema, nameSchema } from '@/domain/database/fields';
import { tutorialUrlSchema } from './tutorial';

export const tutorialFormSchema = z.object({
  title: nameSchema,
  url: tutorialUrlSchema,
  roles: z.array(roleSchema).max(ROLES.length, 'tooMany'),
});

export const helpCommands = {
  /** A null `tutorialId` creates a tutorial. */
  saveTutorial: defineCommand({
    roles: ['admin'],
    input: tutorialFormSchema.extend({ tutorialId: idSchema.nullable() }),
    output: z.object({ tutorialId: idSchema }),
  }),
  deleteTutorial: defineCommand({ roles: ['admin'], input: z.object({ tutorialId: idSchema }), output: z.null() }),
};
