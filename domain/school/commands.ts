import { z } from 'zod';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema } from '@/domain/database/fields';
import { defineAdminCommand } from './admin-command';
import {
  exitScheduleFormSchema,
  groupFormSchema,
  islandFormSchema,
  privacyNoticeFormSchema,
  schoolSettingsSchema,
  studentFormSchema,
} from './forms';

export const ASSIGNMENT_BATCH_SIZE = 200;

/** A null `id` creates the record. */
const saveTargetShape = { id: idSchema.nullable() };
const recordRefSchema = z.object({ id: idSchema });
const studentRefSchema = z.object({ studentId: idSchema });

/** `id` is the group or the exit schedule. */
const assignmentSchema = recordRefSchema.extend({ studentIds: z.array(idSchema).min(1).max(ASSIGNMENT_BATCH_SIZE) });

export const schoolCommands = {
  saveGroup: defineAdminCommand(groupFormSchema.extend(saveTargetShape)),
  deleteGroup: defineAdminCommand(recordRefSchema),
  saveExitSchedule: defineAdminCommand(exitScheduleFormSchema.extend(saveTargetShape)),
  deleteExitSchedule: defineAdminCommand(recordRefSchema),
  saveIsland: defineAdminCommand(islandFormSchema.extend(saveTargetShape)),
  deleteIsland: defineAdminCommand(recordRefSchema),
  enrollStudent: defineCommand({
    roles: ['admin'],
    input: studentFormSchema.partial({ mayLeaveAlone: true }),
    output: studentRefSchema,
  }),
  updateStudent: defineAdminCommand(studentFormSchema.omit({ familyId: true }).extend(studentRefSchema.shape)),
  setStudentFamily: defineAdminCommand(studentRefSchema.extend({ familyId: idSchema.nullable() })),
  withdrawStudent: defineAdminCommand(studentRefSchema),
  reenrollStudent: defineAdminCommand(studentRefSchema),
  reissueStudentCard: defineAdminCommand(studentRefSchema),
  assignGroup: defineAdminCommand(assignmentSchema),
  assignExitSchedule: defineAdminCommand(assignmentSchema),
  updateSchoolSettings: defineAdminCommand(schoolSettingsSchema),
  updatePrivacyNotice: defineAdminCommand(privacyNoticeFormSchema),
};
