import { useState } from 'react';
import { useStore } from 'zustand';
import { useGateStore } from '@/contexts/stores-context';
import { buildQueue, suggestIsland } from '@/domain/carousel/queue';
import { findById } from '@/domain/directory/directory';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { SCAN_VALIDITY_MS } from '@/domain/gate/evaluate-operation';
import type { GateRecords } from '@/domain/gate/gate-records';
import type { GateReason } from '@/domain/gate/reasons';
import { type CardStudent, checkScan, getDefaultSelection, listCardStudents, type Scan } from '@/domain/gate/scan-card';
import { findSubject } from '@/domain/gate/subject';
import { getOutstandingStudentIds } from '@/domain/pickup-requests/pickup-request';
import type { Island } from '@/domain/school/island';
import { SECOND_MS } from '@/domain/time/duration';
import { useNow } from '@/hooks/time/use-now';
import { toggleItem } from '@/utils/selection';
import { type HeldAuthorizations, useHeldAuthorizations } from './use-held-authorizations';
import { useIsInputDelayed } from './use-is-input-delayed';

const EXPIRY_CHECK_INTERVAL_MS = 5 * SECOND_MS;

export interface ScanCardModel {
  scan: Scan;
  records: GateRecords;
  /** Why the person has no access. It can appear while the card is open. */
  refusalReason: GateReason | null;
  lookupStatus: HeldAuthorizations['lookupStatus'];
  students: CardStudent[];
  selectedStudents: CardStudent[];
  toggleStudent(studentId: string): void;
  /** True just after a tap opened the card, and just after new records changed the selection. */
  isInputDelayed: boolean;
  acknowledgedIds: string[];
  setAcknowledgedIds(ids: string[]): void;
  /** Null when the card cannot add anyone to the carousel. */
  island: Island | null;
  setIslandId(islandId: string): void;
}

export function useScanCard(initialScan: Scan): ScanCardModel {
  const gateStore = useGateStore();
  const records = useStore(gateStore, (state) => state.records);
  const schoolDay = useStore(gateStore.directory, (state) => state.schoolDay);
  const { identification } = initialScan;
  const pickupRequest = useStore(gateStore.directory, (state) =>
    state.records.pickupRequests.get(getDailyRecordId(schoolDay, identification.subjectId)),
  );
  const { authorizations, lookupStatus } = useHeldAuthorizations(initialScan);
  const isExpired = useNow(EXPIRY_CHECK_INTERVAL_MS) - identification.scannedAt >= SCAN_VALIDITY_MS;
  const [chosenStudentIds, setChosenStudentIds] = useState<string[] | null>(null);
  const [acknowledgedIds, setAcknowledgedIds] = useState<string[]>([]);
  const [islandId, setIslandId] = useState<string | null>(null);

  const scan = { identification, authorizations, subject: findSubject(records, identification) ?? initialScan.subject };
  const students = listCardStudents(records, scan, schoolDay);
  const requestedIds = pickupRequest ? getOutstandingStudentIds(pickupRequest, records.dailyStudentStatuses) : [];
  const defaultIds = getDefaultSelection(students, requestedIds);
  const isInputDelayed = useIsInputDelayed(defaultIds.join(), {
    isDelayedOnMount: identification.proof.method === 'photo',
  });
  const selectedIds = chosenStudentIds ?? defaultIds;
  const selectedStudents =
    scan.subject.type === 'student' ? students : students.filter(({ student }) => selectedIds.includes(student.id));
  const canEnqueue = scan.subject.type !== 'student' && selectedStudents.length > 0;
  const queue = buildQueue(records.carouselEntries.values());
  const island =
    findById(records.islands, islandId) ??
    suggestIsland(records.islands.values(), queue, selectedStudents[0]?.student.familyId ?? null);

  return {
    scan,
    records,
    refusalReason: checkScan(records, scan) ?? (isExpired ? 'scanExpired' : null),
    lookupStatus,
    students,
    selectedStudents,
    toggleStudent: (studentId) => setChosenStudentIds(toggleItem(selectedIds, studentId)),
    isInputDelayed,
    acknowledgedIds,
    setAcknowledgedIds,
    island: canEnqueue ? island : null,
    setIslandId,
  };
}
