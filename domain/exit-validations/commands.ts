import { z } from 'zod';
import { GATE_ROLES } from '@/domain/account/user';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema, reasonTextSchema } from '@/domain/database/fields';
import { exitAnswerSchema } from './exit-validation';

export const phoneAnswerFormSchema = z.object({ answer: exitAnswerSchema, reason: reasonTextSchema });

/** The ActivityLog row stores the output, so the log keeps each answer. */
const answerOutputSchema = z.object({ answer: exitAnswerSchema });

export const exitValidationsCommands = {
  /** Asks again after a denial. A refused lone exit opens the first request. */
  requestExitValidation: defineCommand({
    roles: GATE_ROLES,
    input: z.object({ studentId: idSchema }),
    output: z.object({ validationId: idSchema }),
  }),
  answerExitValidation: defineCommand({
    roles: ['master'],
    input: z.object({ validationId: idSchema, answer: exitAnswerSchema }),
    output: answerOutputSchema,
  }),
  recordPhoneAnswer: defineCommand({
    roles: ['admin'],
    input: phoneAnswerFormSchema.extend({ validationId: idSchema }),
    output: answerOutputSchema,
  }),
};
