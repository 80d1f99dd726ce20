import { z } from 'zod';

import { defineCommand } from '@/domain/commands/define-command';
import { idSchema, nameSchema, timeOfDaySchema } from '@/domain/database/fields';
import { MAX_ROUTE_STOP_COUNT } from './route';

/** A null `stopId` adds a stop. */
const stopFormSchema = z.object({ stopId: idSchema.nullable(), name: nameSchema, time: timeOfDaySchema });

function hasUniqueStopIds(stops: readonly z.infer<typeof stopFormSchema>[]): boolean {
  const stopIds = stops.flatMap(({ stopId }) => stopId ?? []);
  return new Set(stopIds).size === stopIds.length;
}

export const routeFormSchema = z.object({
  name: nameSchema,
  stops: z
    .array(stopFormSchema)
    .min(1, 'chooseOne')
    .max(MAX_ROUTE_STOP_COUNT, 'tooMany')
    .refine(hasUniqueStopIds, 'invalid'),
});
export type RouteFormValues = z.infer<typeof routeFormSchema>;

export const stopAssignmentFormSchema = z.object({
  stopId: idSchema,
  studentIds: z.array(idSchema).min(1, 'chooseOne').max(60, 'tooMany'),
});

const passInputSchema = z.object({ studentId: idSchema });

export const transportCommands = {
  /** A null `routeId` creates a route. */
  saveRoute: defineCommand({
    roles: ['admin'],
    input: routeFormSchema.extend({ routeId: idSchema.nullable() }),
    output: z.object({ routeId: idSchema }),
  }),
  deleteRoute: defineCommand({ roles: ['admin'], input: z.object({ routeId: idSchema }), output: z.null() }),
  assignRouteStop: defineCommand({
    roles: ['admin'],
    input: stopAssignmentFormSchema.extend({ routeId: idSchema }),
    output: z.null(),
  }),
  reissueBoardingPass: defineCommand({ roles: ['admin'], input: passInputSchema, output: z.null() }),
  removeBoardingPass: defineCommand({ roles: ['admin'], input: passInputSchema, output: z.null() }),
};
