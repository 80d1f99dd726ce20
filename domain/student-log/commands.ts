import { z } from 'zod';
import { GATE_ROLES } from '@/domain/account/user';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema } from '@/domain/database/fields';
import { authorizedPersonSchema } from './receivers';

export const studentLogCommands = {
  lookUpAuthorizedPeople: defineCommand({
    roles: GATE_ROLES,
    replay: 'recompute',
    input: z.object({ studentId: idSchema }),
    output: z.array(authorizedPersonSchema),
  }),
};
