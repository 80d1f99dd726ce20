import { accessEventsCollection } from '@/domain/gate/access-event';
import { useQuery } from '@/hooks/data/use-query';
import { createReadyLoadable, getLoadedData, type Loadable } from '@/utils/loadable';

/** True until the school's first handover. False when the query fails, so that Home still shows the cached day. */
export function useIsNewSchool(): Loadable<boolean> {
  const handovers = useQuery(accessEventsCollection, { where: [['type', '==', 'handover']], limit: 1 });
  return handovers.status === 'loading' ? handovers : createReadyLoadable(getLoadedData(handovers)?.length === 0);
}
