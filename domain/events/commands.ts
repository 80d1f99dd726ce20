import { z } from 'zod';

import { GATE_ROLES } from '@/domain/account/user';
import { defineCommand } from '@/domain/commands/define-command';
import {
  createOptionalTextSchema,
  idSchema,
  nameSchema,
  reasonTextSchema,
  schoolDaySchema,
  timeOfDaySchema,
} from '@/domain/database/fields';
import { identificationSchema } from '@/domain/gate/operation';
import { eventKindSchema } from './event';

export const eventFormSchema = z
  .object({
    title: nameSchema,
    kind: eventKindSchema,
    date: schoolDaySchema,
    time: timeOfDaySchema,
    location: nameSchema,
    description: createOptionalTextSchema(2000),
    isOpenToEveryone: z.boolean(),
    allowedGroupIds: z.array(idSchema).max(200, 'tooMany'),
    allowedUserIds: z.array(idSchema).max(500, 'tooMany'),
  })
  .refine((event) => event.isOpenToEveryone || event.allowedGroupIds.length + event.allowedUserIds.length > 0, {
    path: ['allowedGroupIds'],
    error: 'chooseOne',
  });

export const eventsCommands = {
  /** A null `eventId` creates an event. */
  saveEvent: defineCommand({
    roles: ['admin'],
    input: eventFormSchema.safeExtend({ eventId: idSchema.nullable() }),
    output: z.object({ eventId: idSchema }),
  }),
  cancelSchoolEvent: defineCommand({
    roles: ['admin'],
    input: z.object({ eventId: idSchema, reason: reasonTextSchema }),
    output: z.null(),
  }),
  registerEventAttendance: defineCommand({
    roles: GATE_ROLES,
    input: z.object({ eventId: idSchema, identification: identificationSchema }),
    output: z.null(),
  }),
};
