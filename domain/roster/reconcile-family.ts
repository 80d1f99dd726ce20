import type { User } from '@/domain/account/user';
import { findById } from '@/domain/directory/directory';
import { MAX_FAMILY_MEMBER_COUNT, MAX_FAMILY_STUDENT_COUNT } from '@/domain/family/family';
import type { ImportNotice } from './commands';
import { isParentOrGuardian } from './contact-category';
import { isSimilarName } from './name-matching';
import {
  getStudentKey,
  isContactDenied,
  type PlannedContact,
  type PlannedFamily,
  type PlannedStudent,
} from './planned-family';
import {
  findCandidateFamilies,
  isFamilyProtected,
  isMasterListed,
  isNameRestricted,
  type KnownFamily,
  matchMembers,
  type SchoolSnapshot,
} from './school-snapshot';

/** What the import does for one planned family. It never changes a master or moves a student between families. */
export interface FamilyChanges {
  /** The stored family that the file confirms. When null, `newRelatives` form a new family and the first is its master. */
  knownFamily: KnownFamily | null;
  newFamilyName: string;
  /** The students to create or update. */
  students: PlannedStudent[];
  /** Those of `students` who have no family and join this one. */
  joiningStudents: PlannedStudent[];
  matchedMembers: Map<PlannedContact, User>;
  newRelatives: PlannedContact[];
  membersToSuspend: User[];
  notices: ImportNotice[];
}

function findCurrentFamily({ externalId }: PlannedStudent, snapshot: SchoolSnapshot): KnownFamily | null {
  return findById(snapshot.families, snapshot.studentsByExternalId.get(externalId)?.familyId);
}

/** Renaming the stored student would hand another child to that student's family. */
function isIdOfAnotherStudent(
  student: PlannedStudent,
  { relatives }: PlannedFamily,
  snapshot: SchoolSnapshot,
): boolean {
  const knownStudent = snapshot.studentsByExternalId.get(student.externalId);
  const family = findCurrentFamily(student, snapshot);
  if (!knownStudent || !family) return false;
  return !isSimilarName(knownStudent.name, student.name) && !isMasterListed(relatives, family);
}

/** False for a student whom the office took out of a family after an earlier import. */
function isAwaitingFamily(student: PlannedStudent, snapshot: SchoolSnapshot): boolean {
  const knownStudent = snapshot.studentsByExternalId.get(student.externalId);
  return !knownStudent || (knownStudent.familyId === null && !snapshot.links.has(getStudentKey(student)));
}

function findDeniedMembers(
  student: PlannedStudent,
  { relatives }: PlannedFamily,
  family: KnownFamily,
  snapshot: SchoolSnapshot,
): User[] {
  if (student.deniedContacts.length === 0) return [];
  const matches = matchMembers([...relatives, ...student.deniedContacts], family, snapshot);
  return student.deniedContacts.flatMap((contact) => matches.get(contact) ?? []);
}

/** A student joins a stored family only when the file lists each relative whom an import put there, and denies none. */
function selectJoiningStudents(
  planned: PlannedFamily,
  family: KnownFamily,
  matchedMembers: User[],
  snapshot: SchoolSnapshot,
): PlannedStudent[] {
  const hasUnlistedMember = family.members.some(
    (member) => family.importedUserIds.includes(member.id) && !matchedMembers.includes(member),
  );
  if (hasUnlistedMember) return [];
  const enrolledCount = family.students.filter(({ status }) => status === 'enrolled').length;
  return planned.students
    .filter((student) => isAwaitingFamily(student, snapshot))
    .filter((student) => findDeniedMembers(student, planned, family, snapshot).length === 0)
    .slice(0, Math.max(0, MAX_FAMILY_STUDENT_COUNT - enrolledCount));
}

/** A new relative could collect every student of `family`, so the file must list all of them in `planned`. */
function getRelativeCapacity(planned: PlannedFamily, family: KnownFamily): number {
  const isEveryStudentListed = family.students.every(
    ({ status, externalId }) =>
      status === 'withdrawn' || planned.students.some((student) => student.externalId === externalId),
  );
  return isEveryStudentListed ? Math.max(0, MAX_FAMILY_MEMBER_COUNT - family.memberIds.length) : 0;
}

type Membership = Pick<FamilyChanges, 'knownFamily' | 'joiningStudents' | 'matchedMembers' | 'newRelatives'>;

function reconcileMembership(
  planned: PlannedFamily,
  snapshot: SchoolSnapshot,
  changedFamilyIds: ReadonlySet<string>,
): Membership {
  const candidateFamilies = findCandidateFamilies(planned, snapshot);
  const confirmedFamilies = candidateFamilies.filter((family) => isMasterListed(planned.relatives, family));
  const knownFamily = confirmedFamilies.length === 1 ? confirmedFamilies[0] : undefined;
  const eligibleRelatives = isFamilyProtected(planned, snapshot)
    ? []
    : planned.relatives.filter(({ name }) => !isNameRestricted(name, snapshot));

  if (knownFamily) {
    const matchedMembers = matchMembers(planned.relatives, knownFamily, snapshot);
    if (changedFamilyIds.has(knownFamily.id))
      return { knownFamily, matchedMembers, joiningStudents: [], newRelatives: [] };
    return {
      knownFamily,
      matchedMembers,
      joiningStudents: selectJoiningStudents(planned, knownFamily, [...matchedMembers.values()], snapshot),
      newRelatives: eligibleRelatives
        .filter((relative) => !matchedMembers.has(relative))
        .slice(0, getRelativeCapacity(planned, knownFamily)),
    };
  }

  const joiningStudents = planned.students.filter((student) => isAwaitingFamily(student, snapshot));
  const master = eligibleRelatives.find(
    (relative) => relative === planned.relatives[0] || isParentOrGuardian(relative),
  );
  const noFamily: Membership = { knownFamily: null, matchedMembers: new Map(), joiningStudents: [], newRelatives: [] };
  if (!master || candidateFamilies.length > 0 || joiningStudents.length === 0) return noFamily;
  return { ...noFamily, joiningStudents, newRelatives: [...new Set([master, ...eligibleRelatives])] };
}

function getOmissionCause(
  relative: PlannedContact,
  planned: PlannedFamily,
  snapshot: SchoolSnapshot,
): ImportNotice['cause'] {
  if (isNameRestricted(relative.name, snapshot)) return 'restrictedName';
  return isFamilyProtected(planned, snapshot) ? 'protectedFamily' : 'familyMismatch';
}

function reconcileFamily(
  input: PlannedFamily,
  snapshot: SchoolSnapshot,
  changedFamilyIds: ReadonlySet<string>,
): FamilyChanges {
  const planned = {
    ...input,
    students: input.students.filter((student) => !isIdOfAnotherStudent(student, input, snapshot)),
    relatives: input.relatives.filter((relative) => !isContactDenied(relative, input.students)),
  };
  const membership = reconcileMembership(planned, snapshot, changedFamilyIds);
  const membersToSuspend = new Set<User>();
  const notices: ImportNotice[] = [];

  function addNotice({ rowNumber }: PlannedStudent, cause: ImportNotice['cause'], relative?: PlannedContact): void {
    notices.push({ rowNumber, cause, relativeIndex: relative ? input.relatives.indexOf(relative) : null });
  }

  for (const student of input.students) {
    const family = findCurrentFamily(student, snapshot);
    if (!planned.students.includes(student)) {
      addNotice(student, 'studentIdInUse');
    } else if (family) {
      for (const member of findDeniedMembers(student, planned, family, snapshot)) {
        membersToSuspend.add(member);
        addNotice(student, member.id === family.masterUserId ? 'masterSuspended' : 'relativeSuspended');
      }
    } else if (planned.relatives.length > 0 && !membership.joiningStudents.includes(student)) {
      addNotice(student, 'notLinked');
    }
  }

  const [firstStudent] = planned.students;
  for (const relative of planned.relatives) {
    const isImported = membership.matchedMembers.has(relative) || membership.newRelatives.includes(relative);
    if (firstStudent && !isImported) addNotice(firstStudent, getOmissionCause(relative, planned, snapshot), relative);
  }
  return {
    ...membership,
    newFamilyName: planned.name,
    students: planned.students,
    membersToSuspend: [...membersToSuspend],
    notices,
  };
}

export function reconcileFamilies(families: readonly PlannedFamily[], snapshot: SchoolSnapshot): FamilyChanges[] {
  // `snapshot` lacks the additions of this batch, so only one planned family may add to each stored family.
  const changedFamilyIds = new Set<string>();
  return families.map((family) => {
    const changes = reconcileFamily(family, snapshot, changedFamilyIds);
    const hasAdditions = changes.joiningStudents.length > 0 || changes.newRelatives.length > 0;
    if (changes.knownFamily && hasAdditions) changedFamilyIds.add(changes.knownFamily.id);
    return changes;
  });
}
