import { z } from 'zod';

import { defineCommand } from '@/domain/commands/define-command';
import { createRequiredTextSchema, idSchema, nameSchema } from '@/domain/database/fields';

const announcementTextSchema = z.object({ title: nameSchema, body: createRequiredTextSchema(5000) });

export const announcementFormSchema = announcementTextSchema.extend({ isNotifiedAgain: z.boolean() });

export const announcementsCommands = {
  publishAnnouncement: defineCommand({
    roles: ['admin'],
    input: announcementTextSchema,
    output: z.object({ announcementId: idSchema }),
  }),
  editAnnouncement: defineCommand({
    roles: ['admin'],
    input: announcementFormSchema.extend({ announcementId: idSchema }),
    output: z.null(),
  }),
  withdrawAnnouncement: defineCommand({
    roles: ['admin'],
    input: z.object({ announcementId: idSchema }),
    output: z.null(),
  }),
};
