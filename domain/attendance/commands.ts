import { z } from 'zod';
import { GATE_ROLES } from '@/domain/account/user';
import { defineCommand } from '@/domain/commands/define-command';
import { createOptionalTextSchema, idSchema, reasonTextSchema, schoolDaySchema } from '@/domain/database/fields';
import { mediaUrlSchema } from '@/domain/media/media';
import { noticeKindSchema } from './attendance-notice';

export const MAX_NOTICE_BATCH_SIZE = 200;

export const noticeFormSchema = z.object({
  studentIds: z.array(idSchema).min(1, 'chooseOne').max(MAX_NOTICE_BATCH_SIZE, 'tooMany'),
  kind: noticeKindSchema,
  date: schoolDaySchema,
  note: createOptionalTextSchema(200),
});

const reviewDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted') }),
  z.object({ status: z.literal('rejected'), reason: reasonTextSchema }),
]);
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

const justificationRefSchema = z.object({ noticeId: idSchema, justificationUrl: mediaUrlSchema });

export const attendanceCommands = {
  /** Skips the students who already have a notice of that kind and date. */
  createAttendanceNotices: defineCommand({
    roles: GATE_ROLES,
    input: noticeFormSchema,
    output: z.object({ noticeCount: z.number() }),
  }),
  deleteAttendanceNotice: defineCommand({
    roles: GATE_ROLES,
    input: z.object({ noticeId: idSchema }),
    output: z.null(),
  }),
  sendJustification: defineCommand({ roles: ['master'], input: justificationRefSchema, output: z.null() }),
  /** `justificationUrl` identifies the file that the admin saw. */
  reviewJustification: defineCommand({
    roles: ['admin'],
    input: justificationRefSchema.extend({ decision: reviewDecisionSchema }),
    output: z.null(),
  }),
};
