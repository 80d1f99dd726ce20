// In-memory records for the gate tests that need no emulator.
import { devTokenSigner } from '@/dev/functions/dev-token-signer';
import { buildAuthorization, buildSchool, buildStudent, buildUser } from '@/dev/seed/builders';
import { evaluateOperation } from '@/domain/gate/evaluate-operation';
import { EMPTY_GATE_RECORDS, type GateRecords, indexById } from '@/domain/gate/gate-records';
import type { GateOperation } from '@/domain/gate/operation';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';

export const NOW = Date.parse('2027-01-08T14:00:00-06:00');
export const SCHOOL_DAY = '2027-01-08';
export const QR_PUBLIC_KEY = devTokenSigner.getPublicKey();

export const school = buildSchool({ id: 'school', timeZone: 'America/Mexico_City' });
export const staff = buildUser({ id: 'staff', schoolId: school.id, role: 'staff' });
export const master = buildUser({
  id: 'elena',
  schoolId: school.id,
  role: 'master',
  familyId: 'ruiz',
  name: 'Elena Ruiz',
});
export const relative = buildUser({
  id: 'daniel',
  schoolId: school.id,
  role: 'relative',
  familyId: 'ruiz',
  name: 'Daniel Ruiz',
});
export const stranger = buildUser({
  id: 'hana',
  schoolId: school.id,
  role: 'master',
  familyId: 'kim',
  name: 'Hana Kim',
});
export const student = buildStudent({ id: 'sofia', familyId: 'ruiz', name: 'Sofía Ruiz', nfcTagId: '04C3710A7F6082' });
export const sibling = buildStudent({ id: 'mateo', familyId: 'ruiz', name: 'Mateo Ruiz', mayLeaveAlone: true });

export const pickupCode = buildAuthorization({
  id: 'code',
  familyId: 'ruiz',
  studentIds: [student.id, sibling.id],
  createdBy: master.id,
  validFrom: NOW - HOUR_MS,
});
export const carpool = { ...pickupCode, id: 'carpool', kind: 'carpool', holderUserId: stranger.id, code: null };
export const boardingPass = {
  id: student.id,
  routeId: 'north',
  stopId: 'park',
  code: 'PASS2345',
  qrToken: '',
  validTo: NOW + DAY_MS,
};
export const visit = {
  id: 'visit',
  kind: 'visitor',
  name: 'Omar Farah',
  photoUrl: null,
  code: 'VSTR2345',
  validTo: NOW + HOUR_MS,
};

/** A null `userId` restricts a person with no account, whose id is "person". */
export function buildRestriction({ id }, userId) {
  return {
    id,
    people: [{ id: 'person', userId, name: 'Restricted', photoUrl: null, note: '', createdBy: 'admin', createdAt: 0 }],
  };
}

/** Returns `records` with the documents of `documentsByName` added or replaced. */
export function mergeRecords(records: GateRecords, documentsByName): GateRecords {
  const mergedMaps = Object.entries(documentsByName).map(([name, documents]) => [
    name,
    new Map([...(records[name] ?? []), ...indexById(documents)]),
  ]);
  return { ...records, ...Object.fromEntries(mergedMaps) };
}

export const BASE_DOCUMENTS = {
  users: [staff, master, relative, stranger],
  students: [student, sibling],
  islands: [{ id: 'blue', name: 'Blue', colorHex: '#2563EB' }],
  routes: [{ id: 'north', name: 'North route', stops: [] }],
  boardingPasses: [boardingPass],
  authorizations: [pickupCode, carpool],
};
export const BASE_RECORDS = mergeRecords(EMPTY_GATE_RECORDS, { ...BASE_DOCUMENTS, visits: [visit] });

/** Evaluates `operation` as the server does. */
export function evaluateOnServer(records: GateRecords, operation: GateOperation, now: number) {
  return evaluateOperation(records, operation, {
    now,
    timeZone: school.timeZone,
    submittedBy: staff.id,
    qrPublicKey: QR_PUBLIC_KEY,
  });
}
