import type { User } from '@/domain/account/user';
import { type GateRecords, indexById } from '@/domain/gate/gate-records';
import { type CardStudent, checkScan, createScan, listCardStudents, type Scan } from '@/domain/gate/scan-card';
import { getOutstandingStudentIds, type PickupRequest } from './pickup-request';

/** A pickup request that staff can queue. */
export interface Arrival {
  request: PickupRequest;
  user: User;
  students: CardStudent[];
}

/** Staff identify an arriving relative by photograph. */
export function createArrivalScan(user: User, scannedAt: number): Scan {
  return createScan({ type: 'user', user }, { method: 'photo' }, scannedAt);
}

function createArrival(records: GateRecords, request: PickupRequest): Arrival | null {
  const user = records.users.get(request.userId);
  const studentIds = getOutstandingStudentIds(request, records.dailyStudentStatuses);
  if (!user || studentIds.length === 0) return null;

  const scan = createArrivalScan(user, request.createdAt);
  if (checkScan(records, scan) !== null) return null;

  const requestedStudents = indexById(studentIds.flatMap((studentId) => records.students.get(studentId) ?? []));
  const students = listCardStudents({ ...records, students: requestedStudents }, scan, request.schoolDay);
  return students.length > 0 ? { request, user, students } : null;
}

/** Returns the requests with a student whom the requester may still collect, oldest first. */
export function listArrivals(records: GateRecords, requests: Iterable<PickupRequest>): Arrival[] {
  return [...requests]
    .sort((first, second) => first.createdAt - second.createdAt)
    .flatMap((request) => createArrival(records, request) ?? []);
}
