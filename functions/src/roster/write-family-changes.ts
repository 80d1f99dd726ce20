import { isDeepStrictEqual } from 'node:util';
import { type User, usersCollection } from '@/domain/account/user';
import { familiesCollection } from '@/domain/family/family';
import type { ImportSummary } from '@/domain/roster/commands';
import { getGroupKey, isSimilarName } from '@/domain/roster/name-matching';
import { getFamilyKeys, getIdentityKeys, getStudentKey, type PlannedContact } from '@/domain/roster/planned-family';
import type { FamilyChanges } from '@/domain/roster/reconcile-family';
import type { SchoolSnapshot } from '@/domain/roster/school-snapshot';
import { type Student, studentsCollection } from '@/domain/school/student';
import { createUser } from '@/functions/src/account/create-user';
import { generateId } from '@/functions/src/codes/generate-code';
import type { SchoolContext } from '@/functions/src/commands/context';
import { createStudent } from '@/functions/src/school/create-student';
import { rosterFamiliesCollection } from './collections';

export interface ImportContext extends SchoolContext {
  snapshot: SchoolSnapshot;
  groupIdsByKey: ReadonlyMap<string, string>;
}

export interface RosterLink {
  key: string;
  recordId: string;
}

export interface FamilyOutcome extends ImportSummary {
  studentIds: string[];
  links: RosterLink[];
}

type Member = readonly [contact: PlannedContact, user: User];

/** A registered relative maintains their own contact data, and an empty cell erases nothing. */
function updateContactData({ store }: ImportContext, [contact, user]: Member): void {
  if (user.registeredAt !== null || !isSimilarName(contact.name, user.name)) return;
  const updatedUser = { ...user, email: contact.email ?? user.email, phone: contact.phone || user.phone };
  if (!isDeepStrictEqual(updatedUser, user)) store.set(usersCollection, updatedUser);
}

async function createMembers(
  context: ImportContext,
  { knownFamily, newFamilyName, newRelatives }: FamilyChanges,
  familyId: string,
): Promise<Member[]> {
  const members = await Promise.all(
    newRelatives.map(async (contact, index): Promise<Member> => {
      const { name, relationship, email, phone } = contact;
      const role = !knownFamily && index === 0 ? 'master' : 'relative';
      return [contact, await createUser(context, { familyId, role, name, relationship, email, phone })];
    }),
  );
  const userIds = members.map(([, user]) => user.id);
  if (userIds[0]) {
    const previous = knownFamily ?? { id: familyId, name: newFamilyName, masterUserId: userIds[0], memberIds: [] };
    context.store.set(familiesCollection, { ...previous, memberIds: [...previous.memberIds, ...userIds] });
  }
  return members;
}

function writeStudents(
  context: ImportContext,
  changes: FamilyChanges,
  familyId: string,
): Omit<FamilyOutcome, 'createdRelativeCount' | 'notices'> {
  const { store, snapshot, groupIdsByKey } = context;
  const results = changes.students.map((planned) => {
    const { externalId, name, groupName } = planned;
    const knownStudent = snapshot.studentsByExternalId.get(externalId);
    const fields: Partial<Student> = {
      status: 'enrolled',
      ...(groupName !== null && { groupId: groupIdsByKey.get(getGroupKey(groupName)) ?? null }),
      ...(changes.joiningStudents.includes(planned) && { familyId }),
    };
    const student = knownStudent
      ? { ...knownStudent, ...fields, name }
      : createStudent(context, { ...fields, externalId, name });
    const isUpdated = knownStudent !== undefined && !isDeepStrictEqual(student, knownStudent);
    if (isUpdated) store.set(studentsCollection, student);

    const recordId = student.familyId;
    const keys = [getStudentKey(planned), ...(recordId === familyId ? getFamilyKeys(planned) : [])];
    return {
      id: student.id,
      isCreated: !knownStudent,
      isUpdated,
      links: recordId === null ? [] : keys.map((key) => ({ key, recordId })),
    };
  });
  return {
    studentIds: results.map(({ id }) => id),
    createdStudentCount: results.filter(({ isCreated }) => isCreated).length,
    updatedStudentCount: results.filter(({ isUpdated }) => isUpdated).length,
    links: results.flatMap(({ links }) => links),
  };
}

/** Writes only the records that differ, so that repeating an import sends nothing to the gates. */
export async function writeFamilyChanges(context: ImportContext, changes: FamilyChanges): Promise<FamilyOutcome> {
  const { knownFamily, matchedMembers, notices } = changes;
  const familyId = knownFamily?.id ?? generateId();
  for (const member of matchedMembers) updateContactData(context, member);
  const createdMembers = await createMembers(context, changes, familyId);

  const members = [...matchedMembers, ...createdMembers];
  const previousUserIds = knownFamily?.importedUserIds ?? [];
  const importedUserIds = [...new Set([...previousUserIds, ...members.map(([, user]) => user.id)])];
  if (importedUserIds.length > previousUserIds.length)
    context.store.set(rosterFamiliesCollection, { id: familyId, importedUserIds });

  const outcome = writeStudents(context, changes, familyId);
  const memberLinks = members.flatMap(([contact, user]) =>
    getIdentityKeys(contact).map((key) => ({ key, recordId: user.id })),
  );
  return {
    ...outcome,
    createdRelativeCount: createdMembers.length,
    notices,
    links: [...outcome.links, ...memberLinks],
  };
}
