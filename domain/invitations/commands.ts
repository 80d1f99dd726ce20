import { z } from 'zod';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema } from '@/domain/database/fields';
import { invitationSchema } from './invitation';

export const invitationsCommands = {
  createInvitation: defineCommand({
    roles: ['master'],
    replay: 'refuse',
    input: z.object({}),
    output: invitationSchema,
  }),
  cancelInvitation: defineCommand({ roles: ['master'], input: z.object({ invitationId: idSchema }), output: z.null() }),
};
