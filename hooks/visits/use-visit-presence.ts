import type { CampusPresence } from '@/domain/gate/campus-presence';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import type { Visit } from '@/domain/visits/visit';
import { useGateRecord } from '@/hooks/gate/use-gate-record';

/** The visitor's latest entry or exit today. */
export function useVisitPresence({ id, schoolDay }: Visit): CampusPresence | null {
  return useGateRecord((records) => records.campusPresences, getDailyRecordId(schoolDay, id));
}
