import type { RouteStop } from '@/domain/transport/route';
import { joinDetails } from '@/utils/format';

/** "Oak Park · 15:25" */
export function formatStop(stop: RouteStop | null): string {
  return joinDetails(stop?.name, stop?.time);
}
