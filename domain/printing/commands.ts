import { z } from 'zod';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema, timestampSchema } from '@/domain/database/fields';

export const LETTER_BATCH_SIZE = 100;

/** Each card embeds a photo, so the device's memory limits one print job. */
export const MAX_CARD_COUNT = 200;

export const printingCommands = {
  issueRegistrationLetters: defineCommand({
    roles: ['admin'],
    replay: 'refuse',
    input: z.object({ userIds: z.array(idSchema).min(1).max(LETTER_BATCH_SIZE) }),
    output: z.object({ codeByUserId: z.record(idSchema, z.string()) }),
  }),
  issueStudentCards: defineCommand({
    roles: ['admin'],
    replay: 'recompute',
    input: z.object({ studentIds: z.array(idSchema).min(1).max(MAX_CARD_COUNT) }),
    output: z.object({ qrTokenByStudentId: z.record(idSchema, z.string()), validTo: timestampSchema }),
  }),
};
