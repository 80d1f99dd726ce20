import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, nameSchema, timeOfDaySchema } from '@/domain/database/fields';

export const MAX_ROUTE_COUNT = 100;
export const MAX_ROUTE_STOP_COUNT = 40;

const routeStopSchema = z.object({ id: idSchema, name: nameSchema, time: timeOfDaySchema });
export type RouteStop = z.infer<typeof routeStopSchema>;

/** `stops` is in time order. */
const routeSchema = z.object({ id: idSchema, name: nameSchema, stops: z.array(routeStopSchema) });
export type Route = z.infer<typeof routeSchema>;
export const routesCollection = defineCollection('routes', routeSchema);

export function findStop(route: Route, stopId: string): RouteStop | null {
  return route.stops.find(({ id }) => id === stopId) ?? null;
}
