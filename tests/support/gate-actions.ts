import { randomUUID } from 'node:crypto';
import { devTokenSigner } from '@/dev/functions/dev-token-signer';
import type { GateAction, GateOperation, Identification } from '@/domain/gate/operation';

export function createCredentialToken(user, now = Date.now()) {
  return devTokenSigner.createToken({ type: 'credential', id: user.qrSubjectId, exp: Math.floor(now / 1000) + 60 });
}

export function identifyUser(user, scannedAt = Date.now()): Identification {
  return {
    subjectType: 'user',
    subjectId: user.id,
    scannedAt,
    proof: { method: 'qr', qrToken: createCredentialToken(user, scannedAt) },
  };
}

export function identifyStudent(student, scannedAt = Date.now()): Identification {
  return { subjectType: 'student', subjectId: student.id, scannedAt, proof: { method: 'manual', code: null } };
}

export function identifyAuthorization(authorization, scannedAt = Date.now()): Identification {
  return {
    subjectType: 'authorization',
    subjectId: authorization.id,
    scannedAt,
    proof: { method: 'manual', code: authorization.code },
  };
}

export function buildEntry(identification: Identification, students): GateAction {
  return { type: 'entry', identification, studentIds: students.map(({ id }) => id) };
}

export function buildExit(identification: Identification, students, fields = {}): GateAction {
  return {
    type: 'exit',
    identification,
    studentIds: students.map(({ id }) => id),
    authorizationIds: [],
    acknowledgedIds: [],
    ...fields,
  };
}

export function buildEnqueue(identification: Identification, students, fields = {}): GateAction {
  return buildExit(identification, students, { type: 'enqueue', islandId: 'blue', ...fields });
}

export function buildDeliver(entry, acknowledgedIds = []): GateAction {
  return { type: 'deliver', entryId: entry.id, studentId: entry.studentId, acknowledgedIds };
}

export function buildBoard(identification: Identification, routeId): GateAction {
  return { type: 'board', identification, routeId, acknowledgedIds: [] };
}

export function buildCancelQueued(entry, reason = 'The adult left'): GateAction {
  return { type: 'cancelQueued', entryId: entry.id, studentId: entry.studentId, reason };
}

export function buildCancelEvent(student, accessEventId): GateAction {
  return { type: 'cancelEvent', studentId: student.id, accessEventId, reason: 'Wrong student' };
}

export function buildOperation(staff, action: GateAction, fields: Partial<GateOperation> = {}): GateOperation {
  const confirmedAt = 'identification' in action ? action.identification.scannedAt : Date.now();
  return { requestId: randomUUID(), staffId: staff.id, confirmedAt, isAcceptedOffline: false, action, ...fields };
}
