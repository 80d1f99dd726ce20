import { z } from 'zod';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema } from '@/domain/database/fields';
import { plannedFamilySchema } from './planned-family';

/** Keeps one transaction well under the request timeout. */
export const MAX_BATCH_STUDENT_COUNT = 60;
const MAX_BATCH_COUNT = 2000;

/** A change that the file asks for and that the server did not make, or a suspension that it did make. */
const importNoticeSchema = z.object({
  rowNumber: z.number(),
  /** The index in the planned family's `relatives`, or null for the student. The activity log must store no name. */
  relativeIndex: z.number().nullable(),
  cause: z.enum([
    'studentIdInUse',
    'restrictedName',
    'protectedFamily',
    'familyMismatch',
    'notLinked',
    'relativeSuspended',
    'masterSuspended',
  ]),
});
export type ImportNotice = z.infer<typeof importNoticeSchema>;

const rosterBatchSchema = z
  .object({
    importId: z.uuid(),
    batchIndex: z.number().int().nonnegative(),
    batchCount: z.number().int().positive().max(MAX_BATCH_COUNT),
    families: z.array(plannedFamilySchema).min(1),
    /** As in `RosterComparison`. The first batch carries the ids for the whole file. */
    skippedStudentIds: z.array(idSchema),
    hasUnidentifiedRow: z.boolean(),
  })
  .refine(({ batchIndex, batchCount }) => batchIndex < batchCount, 'outOfRange')
  .refine(({ families }) => {
    const externalIds = families.flatMap(({ students }) => students.map(({ externalId }) => externalId));
    return externalIds.length <= MAX_BATCH_STUDENT_COUNT && new Set(externalIds).size === externalIds.length;
  }, 'invalid');
export type RosterBatch = z.infer<typeof rosterBatchSchema>;

const importSummarySchema = z.object({
  createdStudentCount: z.number(),
  updatedStudentCount: z.number(),
  createdRelativeCount: z.number(),
  notices: z.array(importNoticeSchema),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const rosterCommands = {
  importRosterBatch: defineCommand({ roles: ['admin'], input: rosterBatchSchema, output: importSummarySchema }),
  withdrawUnlistedStudents: defineCommand({
    roles: ['admin'],
    input: z.object({ importId: z.uuid(), studentIds: z.array(idSchema).min(1).max(MAX_BATCH_STUDENT_COUNT) }),
    output: z.null(),
  }),
};
