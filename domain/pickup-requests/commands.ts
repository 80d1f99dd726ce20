import { z } from 'zod';
import { FAMILY_ROLES } from '@/domain/account/user';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema } from '@/domain/database/fields';
import { studentSelectionSchema } from '@/domain/family/family';

const requestPickupSchema = z.object({ studentIds: studentSelectionSchema });

export const pickupRequestsCommands = {
  requestPickup: defineCommand({ roles: FAMILY_ROLES, input: requestPickupSchema, output: z.null() }),
  withdrawPickupRequest: defineCommand({
    roles: FAMILY_ROLES,
    input: z.object({ userId: idSchema }),
    output: z.null(),
  }),
};
