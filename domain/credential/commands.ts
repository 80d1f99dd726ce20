import { z } from 'zod';
import { ROLES } from '@/domain/account/user';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema, phoneSchema } from '@/domain/database/fields';
import { credentialTokenBatchSchema } from './credential-tokens';

export const phoneFormSchema = z.object({ phone: phoneSchema });

export const credentialCommands = {
  issueCredentialTokens: defineCommand({
    roles: ROLES,
    replay: 'recompute',
    input: z.object({}),
    output: credentialTokenBatchSchema,
  }),
  updatePhone: defineCommand({ roles: ROLES, input: phoneFormSchema.extend({ userId: idSchema }), output: z.null() }),
};
