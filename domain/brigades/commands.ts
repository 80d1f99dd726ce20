import { z } from 'zod';

import { defineCommand } from '@/domain/commands/define-command';
import { createOptionalTextSchema, idSchema, nameSchema } from '@/domain/database/fields';
import { isoWeekSchema } from './iso-week';

export const brigadeFormSchema = z.object({
  week: isoWeekSchema,
  task: nameSchema,
  instructions: createOptionalTextSchema(500),
  userIds: z.array(idSchema).min(1, 'chooseOne').max(40, 'tooMany'),
});

export const brigadesCommands = {
  /** A null `brigadeId` creates a brigade. */
  saveBrigade: defineCommand({
    roles: ['admin'],
    input: brigadeFormSchema.extend({ brigadeId: idSchema.nullable() }),
    output: z.object({ brigadeId: idSchema }),
  }),
  deleteBrigade: defineCommand({ roles: ['admin'], input: z.object({ brigadeId: idSchema }), output: z.null() }),
};
