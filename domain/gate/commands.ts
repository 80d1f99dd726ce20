import { z } from 'zod';
import { GATE_ROLES } from '@/domain/account/user';
import { authorizationSchema } from '@/domain/authorizations/authorization';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema, reasonTextSchema } from '@/domain/database/fields';
import { proofSchema } from './operation';

export const gateCommands = {
  lookUpPickupCode: defineCommand({
    roles: GATE_ROLES,
    replay: 'recompute',
    input: z.object({ proof: proofSchema }),
    output: authorizationSchema,
  }),
  lookUpHeldAuthorizations: defineCommand({
    roles: GATE_ROLES,
    replay: 'recompute',
    input: z.object({ userId: idSchema }),
    output: z.array(authorizationSchema),
  }),
  resolveConflict: defineCommand({
    roles: ['admin'],
    input: z.object({ conflictId: idSchema, note: reasonTextSchema }),
    output: z.null(),
  }),
};
