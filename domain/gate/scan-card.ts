import { isFamilyMember } from '@/domain/account/user';
import type { Authorization } from '@/domain/authorizations/authorization';
import { findById } from '@/domain/directory/directory';
import {
  getPeopleToAcknowledge,
  isUserRestricted,
  type RestrictedPerson,
} from '@/domain/restrictions/pickup-restriction';
import type { Student } from '@/domain/school/student';
import { sortByName } from '@/domain/text/search';
import type { GateRecords } from './gate-records';
import type { Identification, Proof } from './operation';
import type { GateReason } from './reasons';
import { type DailyStudentStatus, getStudentStatus } from './student-status';
import { checkAuthorization, checkSubject, getSubjectProfile, type Subject } from './subject';

export interface Scan {
  identification: Identification;
  subject: Subject;
  /** Looked up online: the pickup code's authorization, or those that name the user's account. */
  authorizations: Authorization[];
}

export interface CardStudent {
  student: Student;
  status: DailyStudentStatus;
  /** Null for a student of the scanned person's own family. */
  authorization: Authorization | null;
  peopleToAcknowledge: RestrictedPerson[];
}

export function createScan(
  subject: Subject,
  proof: Proof,
  scannedAt: number,
  authorizations: Authorization[] = [],
): Scan {
  const identification = { subjectType: subject.type, subjectId: getSubjectProfile(subject).id, proof, scannedAt };
  return { identification, subject, authorizations };
}

/** Returns why the scanned person has no access, or null. Restrictions are checked first. */
export function checkScan(records: GateRecords, { subject, identification }: Scan): GateReason | null {
  const reason = checkSubject(subject, identification.scannedAt);
  if (reason === null || subject.type !== 'user') return reason;
  const isRestricted = [...records.pickupRestrictions.values()].some((restriction) =>
    isUserRestricted(restriction, subject.user.id),
  );
  return isRestricted ? 'receiverRestricted' : reason;
}

function findUsableAuthorization({ authorizations, identification }: Scan, student: Student): Authorization | null {
  const authorization = authorizations.find(
    (candidate) =>
      candidate.familyId === student.familyId &&
      candidate.studentIds.includes(student.id) &&
      !candidate.usedStudentIds.includes(student.id) &&
      checkAuthorization(candidate, identification.scannedAt) === null,
  );
  return authorization ?? null;
}

function isOwnStudent(subject: Subject, student: Student): boolean {
  if (subject.type === 'student') return subject.student.id === student.id;
  return subject.type === 'user' && isFamilyMember(subject.user, student.familyId);
}

/** Returns the students whom the scanned adult may collect, or the scanned student. */
export function listCardStudents(records: GateRecords, scan: Scan, schoolDay: string): CardStudent[] {
  const { subject } = scan;
  const user = subject.type === 'user' ? subject.user : null;
  const students = [...records.students.values()].filter(
    (student) =>
      student.status === 'enrolled' && (isOwnStudent(subject, student) || findUsableAuthorization(scan, student)),
  );
  return sortByName(students).flatMap((student) => {
    const restriction = findById(records.pickupRestrictions, student.id);
    if (user && isUserRestricted(restriction, user.id)) return [];
    const isForeignReceiver = !isOwnStudent(subject, student);
    return {
      student,
      status: getStudentStatus(records.dailyStudentStatuses, student, schoolDay),
      authorization: isForeignReceiver ? findUsableAuthorization(scan, student) : null,
      peopleToAcknowledge: getPeopleToAcknowledge(restriction, { isForeignReceiver, user }),
    };
  });
}

/** Returns the ids that start checked. `requestedStudentIds` comes from the person's pickup request, if any. */
export function getDefaultSelection(
  cardStudents: readonly CardStudent[],
  requestedStudentIds: readonly string[],
): string[] {
  const candidates = cardStudents.filter(({ status }) => status.state !== 'released');
  const requested = candidates.filter(({ student }) => requestedStudentIds.includes(student.id));
  if (requested.length > 0) return requested.map(({ student }) => student.id);

  const hasSiblingWithEntry = ({ familyId }: Student): boolean =>
    cardStudents.some(
      ({ student, status }) => student.familyId === familyId && status.transitions.some(({ type }) => type === 'entry'),
    );
  return candidates
    .filter(({ student, status }) => status.state !== 'notArrived' || !hasSiblingWithEntry(student))
    .map(({ student }) => student.id);
}
