import { idSchema } from '@/domain/database/fields';
import type { CampusPresence } from '@/domain/gate/campus-presence';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { type Visit, visitsCollection } from '@/domain/visits/visit';
import { useDocument } from '@/hooks/data/use-document';
import { useGateRecord } from '@/hooks/student-log/use-gate-record';
import { createReadyLoadable, type Loadable } from '@/utils/loadable';

/** Reads the gate directory, which works offline, and asks the server for a visit that it does not have. */
export function useVisit(visitId: string): Loadable<Visit | null> {
  const localVisit = useGateRecord((records) => records.visits, visitId);
  const needsRequest = localVisit === null && idSchema.safeParse(visitId).success;
  const remoteVisit = useDocument(visitsCollection, needsRequest ? visitId : null);
  return localVisit ? createReadyLoadable(localVisit) : remoteVisit;
}

/** The visitor's latest entry or exit today. */
export function useVisitPresence({ id, schoolDay }: Visit): CampusPresence | null {
  return useGateRecord((records) => records.campusPresences, getDailyRecordId(schoolDay, id));
}
