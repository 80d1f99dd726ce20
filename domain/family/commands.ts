import { z } from 'zod';
import { codeSchema } from '@/domain/codes/code';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { mediaUrlSchema } from '@/domain/media/media';

export const linkStudentSchema = z.object({ code: codeSchema });

export const familyCommands = {
  confirmRelative: defineCommand({
    roles: ['master'],
    // photoUrl is the photo that the master saw. The command is refused if the relative now has another.
    input: z.object({ userId: idSchema, photoUrl: mediaUrlSchema }),
    output: z.null(),
  }),
  deleteRelative: defineCommand({ roles: ['master'], input: z.object({ userId: idSchema }), output: z.null() }),
  setRelativeNotifications: defineCommand({
    roles: ['master'],
    input: z.object({ userId: idSchema, notifyEnabled: z.boolean() }),
    output: z.null(),
  }),
  issueLinkCode: defineCommand({
    roles: ['admin'],
    replay: 'refuse',
    input: z.object({ studentId: idSchema }),
    output: z.object({ code: z.string(), expiresAt: timestampSchema }),
  }),
  linkStudent: defineCommand({
    roles: ['master'],
    input: linkStudentSchema,
    output: z.object({ studentId: idSchema }),
  }),
};
