import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, nameSchema, timeOfDaySchema } from '@/domain/database/fields';

export const routeStopSchema = z.object({ id: idSchema, name: nameSchema, time: timeOfDaySchema });
export type RouteStop = z.infer<typeof routeStopSchema>;

export const routeSchema = z.object({ id: idSchema, name: nameSchema, stops: z.array(routeStopSchema) });
export type Route = z.infer<typeof routeSchema>;
export const routesCollection = defineCollection('routes', routeSchema);
