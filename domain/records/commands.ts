import { z } from 'zod';
import { GATE_ROLES } from '@/domain/account/user';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { addressFormSchema } from './address';
import { medicalRecordFormSchema, medicalSectionSchema } from './medical-record';

export const recordsCommands = {
  saveAddress: defineCommand({ roles: ['master'], input: addressFormSchema, output: z.null() }),
  saveMedicalRecord: defineCommand({ roles: ['master'], input: medicalRecordFormSchema, output: z.null() }),
  /** The output is null when the student's family has no medical record. */
  readMedicalSection: defineCommand({
    roles: GATE_ROLES,
    replay: 'recompute',
    input: z.object({ studentId: idSchema }),
    output: z
      .object({ section: medicalSectionSchema.nullable(), emergencyPhone: z.string(), savedAt: timestampSchema })
      .nullable(),
  }),
};
