import { z } from 'zod';
import { ROLES } from '@/domain/account/user';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema } from '@/domain/database/fields';

export const MAX_NOTIFICATION_BATCH_SIZE = 100;

export const notificationsCommands = {
  registerPushToken: defineCommand({ roles: ROLES, input: z.object({ token: idSchema }), output: z.null() }),
  markNotificationsRead: defineCommand({
    roles: ROLES,
    input: z.object({ notificationIds: z.array(idSchema).min(1).max(MAX_NOTIFICATION_BATCH_SIZE) }),
    output: z.null(),
  }),
};
