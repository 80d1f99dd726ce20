import { createRefusal } from '@/domain/commands/result';
import { routesCollection } from '@/domain/transport/route';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadRoutePasses } from './load-route-passes';

export const deleteRoute: CommandHandler<'deleteRoute'> = async ({ store }, { routeId }) => {
  const [route, passes] = await Promise.all([store.get(routesCollection, routeId), loadRoutePasses(store, routeId)]);
  if (!route) return createRefusal('notFound');
  if (passes.length > 0) return createRefusal('routeInUse', { studentCount: passes.length });

  store.delete(routesCollection, routeId);
  return acceptCommand(null, { recordId: routeId, label: route.name });
};
