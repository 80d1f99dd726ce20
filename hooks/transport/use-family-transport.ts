import { sortByName } from '@/domain/text/search';
import { type BoardingPass, boardingPassesCollection } from '@/domain/transport/boarding-pass';
import { findStop, MAX_ROUTE_COUNT, type Route, routesCollection, type RouteStop } from '@/domain/transport/route';
import { useDocument } from '@/hooks/data/use-document';
import { useQuery } from '@/hooks/data/use-query';
import { combineLoadables, type Loadable, mapLoadable } from '@/utils/loadable';

export interface RouteAssignment {
  boardingPass: BoardingPass;
  route: Route;
  stop: RouteStop;
}

export function useSchoolRoutes(): Loadable<Route[]> {
  return mapLoadable(useQuery(routesCollection, { limit: MAX_ROUTE_COUNT }), sortByName);
}

/** Null for a student with no boarding pass. */
export function useRouteAssignment(studentId: string | null): Loadable<RouteAssignment | null> {
  const sources = combineLoadables(useDocument(boardingPassesCollection, studentId), useSchoolRoutes());
  return mapLoadable(sources, ([boardingPass, routes]) => {
    const route = routes.find(({ id }) => id === boardingPass?.routeId);
    const stop = boardingPass && route && findStop(route, boardingPass.stopId);
    return stop ? { boardingPass, route, stop } : null;
  });
}
