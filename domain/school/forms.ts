import { z } from 'zod';
import { createOptionalTextSchema } from '@/domain/database/fields';
import { exitScheduleSchema } from './exit-schedule';
import { groupSchema } from './group';
import { islandSchema } from './island';
import { schoolPolicySchema, schoolSchema } from './school';
import { MAX_EXTERNAL_ID_LENGTH, studentSchema } from './student';

export const MAX_PRIVACY_NOTICE_LENGTH = 20_000;

export const groupFormSchema = groupSchema.omit({ id: true });
export const exitScheduleFormSchema = exitScheduleSchema.omit({ id: true });
export const islandFormSchema = islandSchema.omit({ id: true });

export const studentFormSchema = studentSchema
  .pick({ name: true, familyId: true, groupId: true, exitScheduleId: true, mayLeaveAlone: true })
  .extend({ externalId: createOptionalTextSchema(MAX_EXTERNAL_ID_LENGTH) });
export type StudentFormValues = z.infer<typeof studentFormSchema>;

export const schoolSettingsSchema = schoolSchema.pick({
  name: true,
  language: true,
  policy: true,
  attendanceStatusVisible: true,
});

/** Parses the text of a number field, and applies the bounds of `numberSchema`. */
function createNumberTextSchema(numberSchema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .transform(Number)
    .refine((value) => numberSchema.safeParse(value).success, 'outOfRange');
}

export const schoolSettingsFormSchema = schoolSettingsSchema.extend({
  policy: schoolPolicySchema.extend({
    tempAuthMaxHours: createNumberTextSchema(schoolPolicySchema.shape.tempAuthMaxHours),
    notCollectedAfterMinutes: createNumberTextSchema(schoolPolicySchema.shape.notCollectedAfterMinutes),
  }),
});

export const privacyNoticeFormSchema = z.object({ privacyNotice: createOptionalTextSchema(MAX_PRIVACY_NOTICE_LENGTH) });
