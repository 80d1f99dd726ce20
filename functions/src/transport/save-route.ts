import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import type { BoardingPass } from '@/domain/transport/boarding-pass';
import { findStop, MAX_ROUTE_COUNT, type Route, routesCollection } from '@/domain/transport/route';
import { generateId } from '@/functions/src/codes/generate-code';
import type { SchoolContext } from '@/functions/src/commands/context';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { isNameInUse } from '@/functions/src/school/unique-records';
import { loadRoutePasses } from './load-route-passes';
import { TRANSPORT_MESSAGES } from './messages';
import { notifyRiderFamily } from './notify-rider-family';

async function notifyIfStopChanged(
  context: SchoolContext,
  previous: Route,
  route: Route,
  pass: BoardingPass,
): Promise<void> {
  const previousStop = findStop(previous, pass.stopId);
  const stop = findStop(route, pass.stopId);
  if (!stop || (stop.name === previousStop?.name && stop.time === previousStop.time)) return;

  const student = await context.store.get(studentsCollection, pass.id);
  if (student) await notifyRiderFamily(context, student, TRANSPORT_MESSAGES.stopChanged(student.name, stop));
}

export const saveRoute: CommandHandler<'saveRoute'> = async (context, { routeId, name, stops }) => {
  const { store } = context;
  const routes = await store.query(routesCollection, { limit: MAX_ROUTE_COUNT });
  const previous = routes.find(({ id }) => id === routeId);
  if (routeId !== null && !previous) return createRefusal('notFound');
  if (!previous && routes.length === MAX_ROUTE_COUNT)
    return createRefusal('routeLimitReached', { limit: MAX_ROUTE_COUNT });
  const otherRoutes = routes.filter(({ id }) => id !== routeId);
  if (isNameInUse(otherRoutes, name)) return createRefusal('routeNameTaken');

  const route = {
    id: routeId ?? generateId(),
    name,
    stops: stops
      .map(({ stopId, ...stop }) => ({ ...stop, id: stopId ?? generateId() }))
      .sort((first, second) => first.time.localeCompare(second.time)),
  };
  if (previous) {
    const passes = await loadRoutePasses(store, previous.id);
    const removedStopInUse = previous.stops.find(
      ({ id }) => !findStop(route, id) && passes.some(({ stopId }) => stopId === id),
    );
    if (removedStopInUse) return createRefusal('routeStopInUse', { name: removedStopInUse.name });
    await Promise.all(passes.map((pass) => notifyIfStopChanged(context, previous, route, pass)));
  }
  store.set(routesCollection, route);
  return acceptCommand({ routeId: route.id }, { recordId: route.id, label: name });
};
