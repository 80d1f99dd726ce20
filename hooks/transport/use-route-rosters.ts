import { findById } from '@/domain/directory/directory';
import { sortByName } from '@/domain/text/search';
import { listRiders, type Rider } from '@/domain/transport/riders';
import type { Route } from '@/domain/transport/route';
import { useLoadableGateRecords } from '@/hooks/gate/use-gate-records';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { type Loadable, mapLoadable } from '@/utils/loadable';

// These hooks read the gate directory, so they work offline and include this device's unsent boardings.

export interface RouteRoster {
  route: Route;
  riders: Rider[];
}

export function useRouteRosters(): Loadable<RouteRoster[]> {
  const schoolDay = useSchoolDay();
  return mapLoadable(useLoadableGateRecords(), (records) =>
    sortByName([...records.routes.values()]).map((route) => ({
      route,
      riders: listRiders(records, route.id, schoolDay),
    })),
  );
}

export function useRouteRoster(routeId: string | null): Loadable<RouteRoster | null> {
  const schoolDay = useSchoolDay();
  return mapLoadable(useLoadableGateRecords(), (records) => {
    const route = findById(records.routes, routeId);
    return route && { route, riders: listRiders(records, route.id, schoolDay) };
  });
}
