import { sortByName } from '@/domain/text/search';
import type { GateRecords } from './gate-records';
import type { Proof } from './operation';
import type { IdentificationReason } from './reasons';
import { createStudentSubject, getSubjectProfile, type Subject, type SubjectProfile } from './subject';
import { getUnknownProofReason, listSubjectKeys, verifyProof } from './verify-proof';

export type LocalIdentification =
  | { status: 'identified'; subject: Subject }
  | { status: 'needsLookup' }
  | { status: 'refused'; reason: IdentificationReason };

type SubjectRecords = Pick<GateRecords, 'users' | 'students' | 'visits' | 'boardingPasses'>;

export type NamedSubject = SubjectProfile & { subject: Subject };

function listSubjects(records: SubjectRecords): Subject[] {
  return [
    ...Array.from(records.users.values(), (user): Subject => ({ type: 'user', user })),
    ...Array.from(records.students.values(), (student) => createStudentSubject(records, student)),
    ...Array.from(records.visits.values(), (visit): Subject => ({ type: 'visit', visit })),
  ];
}

const indexCache = new WeakMap<object, { sources: object[]; subjectByKey: Map<string, Subject> }>();

/** Built again only after one of the source maps is replaced, so a scan costs the same in a school of any size. */
function getSubjectIndex(records: SubjectRecords): Map<string, Subject> {
  const sources = [records.students, records.visits, records.boardingPasses];
  const cached = indexCache.get(records.users);
  if (cached?.sources.every((source, index) => source === sources[index])) return cached.subjectByKey;

  const subjectByKey = new Map<string, Subject>();
  for (const subject of listSubjects(records))
    for (const key of listSubjectKeys(subject)) subjectByKey.set(key, subject);
  indexCache.set(records.users, { sources, subjectByKey });
  return subjectByKey;
}

function isRemoved(subject: Subject): boolean {
  if (subject.type === 'student') return subject.student.status === 'withdrawn';
  return subject.type === 'user' && subject.user.status === 'deleted';
}

/** Returns the people whom staff can find by name. A suspended account is included, so that staff see its refusal. */
export function listNamedSubjects(records: SubjectRecords): NamedSubject[] {
  return sortByName(
    listSubjects(records)
      .filter((subject) => !isRemoved(subject))
      .map((subject) => ({ ...getSubjectProfile(subject), subject })),
  );
}

/** Identifies `proof` from the device's records. Pickup codes are never on the device, so they need a lookup. */
export function identifySubject(
  records: GateRecords,
  proof: Proof,
  qrPublicKey: string,
  scannedAt: number,
): LocalIdentification {
  const verification = verifyProof(proof, qrPublicKey, scannedAt);
  if (!verification.isValid) return { status: 'refused', reason: verification.reason };

  const subject = getSubjectIndex(records).get(verification.subjectKey);
  if (subject) return { status: 'identified', subject };
  return verification.mayBePickupCode
    ? { status: 'needsLookup' }
    : { status: 'refused', reason: getUnknownProofReason(proof) };
}
