import { z } from 'zod';
import { GATE_ROLES } from '@/domain/account/user';
import { defineCommand } from '@/domain/commands/define-command';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  timeOfDaySchema,
} from '@/domain/database/fields';
import { visitSchema } from './visit';

export const visitDetailsSchema = visitSchema.pick({ kind: true, name: true }).extend({
  organization: createOptionalTextSchema(MAX_NAME_LENGTH),
  host: nameSchema,
  purpose: createRequiredTextSchema(200),
  /** Today, in the school's time zone. Gates keep only the current day's visits. */
  endTime: timeOfDaySchema,
});

export const visitsCommands = {
  registerVisit: defineCommand({
    roles: GATE_ROLES,
    input: visitDetailsSchema.extend({ photoUrl: visitSchema.shape.photoUrl }),
    output: z.object({ visitId: idSchema }),
  }),
  endVisit: defineCommand({ roles: GATE_ROLES, input: z.object({ visitId: idSchema }), output: z.null() }),
};
