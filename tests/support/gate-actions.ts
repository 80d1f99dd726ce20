import { randomUUID } from 'node:crypto';
import { devTokenSigner } from '@/dev/functions/dev-token-signer';
import type { User } from '@/domain/account/user';
import type { Authorization } from '@/domain/authorizations/authorization';
import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import type { StoredDocument } from '@/domain/database/collection';
import type { GateAction, GateOperation, Identification } from '@/domain/gate/operation';

export function createCredentialToken(user: Pick<User, 'id' | 'qrSubjectId'>, now = Date.now()) {
  return devTokenSigner.createToken({ type: 'credential', id: user.qrSubjectId, exp: Math.floor(now / 1000) + 60 });
}

export function identifyUser(user: Pick<User, 'id' | 'qrSubjectId'>, scannedAt = Date.now()): Identification {
  return {
    subjectType: 'user',
    subjectId: user.id,
    scannedAt,
    proof: { method: 'qr', qrToken: createCredentialToken(user, scannedAt) },
  };
}

export function identifyStudent(student: StoredDocument, scannedAt = Date.now()): Identification {
  return { subjectType: 'student', subjectId: student.id, scannedAt, proof: { method: 'manual', code: null } };
}

export function identifyAuthorization(
  authorization: Pick<Authorization, 'id' | 'code'>,
  scannedAt = Date.now(),
): Identification {
  return {
    subjectType: 'authorization',
    subjectId: authorization.id,
    scannedAt,
    proof: { method: 'manual', code: authorization.code },
  };
}

export function buildEntry(identification: Identification, students: readonly StoredDocument[]): GateAction {
  return { type: 'entry', identification, studentIds: students.map(({ id }) => id) };
}

export function buildExit(
  identification: Identification,
  students: readonly StoredDocument[],
  fields = {},
): GateAction {
  return {
    type: 'exit',
    identification,
    studentIds: students.map(({ id }) => id),
    authorizationIds: [],
    acknowledgedIds: [],
    ...fields,
  };
}

export function buildEnqueue(
  identification: Identification,
  students: readonly StoredDocument[],
  fields = {},
): GateAction {
  return buildExit(identification, students, { type: 'enqueue', islandId: 'blue', ...fields });
}

export function buildDeliver(entry: Pick<CarouselEntry, 'id' | 'studentId'>, acknowledgedIds = []): GateAction {
  return { type: 'deliver', entryId: entry.id, studentId: entry.studentId, acknowledgedIds };
}

export function buildBoard(identification: Identification, routeId: string): GateAction {
  return { type: 'board', identification, routeId, acknowledgedIds: [] };
}

export function buildCancelQueued(
  entry: Pick<CarouselEntry, 'id' | 'studentId'>,
  reason = 'The adult left',
): GateAction {
  return { type: 'cancelQueued', entryId: entry.id, studentId: entry.studentId, reason };
}

export function buildCancelEvent(student: StoredDocument, accessEventId: string): GateAction {
  return { type: 'cancelEvent', studentId: student.id, accessEventId, reason: 'Wrong student' };
}

export function buildOperation(
  staff: StoredDocument,
  action: GateAction,
  fields: Partial<GateOperation> = {},
): GateOperation {
  const confirmedAt = 'identification' in action ? action.identification.scannedAt : Date.now();
  return { requestId: randomUUID(), staffId: staff.id, confirmedAt, isAcceptedOffline: false, action, ...fields };
}
