import { isActiveUser, type User } from '@/domain/account/user';
import { type Authorization, getAuthorizationStatus } from '@/domain/authorizations/authorization';
import { findById } from '@/domain/directory/directory';
import type { Student } from '@/domain/school/student';
import type { BoardingPass } from '@/domain/transport/boarding-pass';
import type { Visit } from '@/domain/visits/visit';
import type { GateRecords } from './gate-records';
import type { Identification } from './operation';
import type { QrTokenType } from './qr-token';
import type { GateReason } from './reasons';

/** The person whom a scan identifies. */
export type Subject =
  | { type: 'user'; user: User }
  | { type: 'student'; student: Student; boardingPass: BoardingPass | null }
  | { type: 'authorization'; authorization: Authorization }
  | { type: 'visit'; visit: Visit };

export interface SubjectProfile {
  id: string;
  name: string;
  photoUrl: string | null;
  /** The `id` that a token of each type must carry. */
  tokenIds: Partial<Record<QrTokenType, string>>;
  nfcTagId: string | null;
  manualCode: string | null;
}

export function getSubjectProfile(subject: Subject): SubjectProfile {
  switch (subject.type) {
    case 'user': {
      const { id, name, photoUrl, qrSubjectId, nfcTagId, credentialId } = subject.user;
      return { id, name, photoUrl, tokenIds: { credential: qrSubjectId }, nfcTagId, manualCode: credentialId };
    }
    case 'student': {
      const { id, name, photoUrl, qrSubjectId, nfcTagId } = subject.student;
      const passCode = subject.boardingPass?.code;
      return {
        id,
        name,
        photoUrl,
        tokenIds: { student: qrSubjectId, pass: passCode },
        nfcTagId,
        manualCode: passCode ?? null,
      };
    }
    case 'authorization': {
      const { id, personName, personPhotoUrl, code } = subject.authorization;
      return {
        id,
        name: personName,
        photoUrl: personPhotoUrl,
        tokenIds: { pickup: id },
        nfcTagId: null,
        manualCode: code,
      };
    }
    case 'visit': {
      const { id, name, photoUrl, code } = subject.visit;
      return { id, name, photoUrl, tokenIds: { visit: id }, nfcTagId: null, manualCode: code };
    }
  }
}

export function createStudentSubject(records: Pick<GateRecords, 'boardingPasses'>, student: Student): Subject {
  return { type: 'student', student, boardingPass: findById(records.boardingPasses, student.id) };
}

export function findSubject(
  records: GateRecords,
  { subjectType, subjectId }: Pick<Identification, 'subjectType' | 'subjectId'>,
): Subject | null {
  switch (subjectType) {
    case 'user': {
      const user = findById(records.users, subjectId);
      return user && { type: 'user', user };
    }
    case 'student': {
      const student = findById(records.students, subjectId);
      return student && createStudentSubject(records, student);
    }
    case 'authorization': {
      const authorization = findById(records.authorizations, subjectId);
      return authorization && { type: 'authorization', authorization };
    }
    case 'visit': {
      const visit = findById(records.visits, subjectId);
      return visit && { type: 'visit', visit };
    }
  }
}

const REASON_BY_AUTHORIZATION_STATUS = {
  revoked: 'authorizationRevoked',
  used: 'authorizationUsed',
  expired: 'authorizationExpired',
} as const;

export function checkAuthorization(authorization: Authorization, scannedAt: number): GateReason | null {
  const status = getAuthorizationStatus(authorization, scannedAt);
  if (status !== 'active') return REASON_BY_AUTHORIZATION_STATUS[status];
  return scannedAt < authorization.validFrom ? 'authorizationNotStarted' : null;
}

/** Returns why `subject` has no access at `scannedAt`, or null. */
export function checkSubject(subject: Subject, scannedAt: number): GateReason | null {
  switch (subject.type) {
    case 'user':
      return isActiveUser(subject.user, scannedAt) ? null : 'accountInactive';
    case 'student':
      return subject.student.status === 'enrolled' ? null : 'studentWithdrawn';
    case 'authorization':
      return checkAuthorization(subject.authorization, scannedAt);
    case 'visit':
      return scannedAt < subject.visit.validTo ? null : 'visitEnded';
  }
}
