import type { User } from '@/domain/account/user';
import type { Family } from '@/domain/family/family';
import type { PickupRestriction } from '@/domain/restrictions/pickup-restriction';
import type { Student } from '@/domain/school/student';
import { isSimilarName, normalizeName } from './name-matching';
import { getFamilyKeys, getIdentityKeys, type PlannedContact, type PlannedFamily } from './planned-family';

export interface KnownFamily extends Family {
  /** The members who are neither deleted nor suspended. */
  members: User[];
  students: Student[];
  /** Every user whom an import matched or added to this family, including those removed since. */
  importedUserIds: string[];
  hasRemovedMember: boolean;
}

/** The stored records that one batch may affect. */
export interface SchoolSnapshot {
  studentsByExternalId: ReadonlyMap<string | null, Student>;
  families: ReadonlyMap<string, KnownFamily>;
  users: ReadonlyMap<string, User>;
  /** User ids by identity key, and family ids by family key and student key. */
  links: ReadonlyMap<string, readonly string[]>;
  restrictions: readonly PickupRestriction[];
}

export function isRemovedUser({ status }: User): boolean {
  return status === 'deleted' || status === 'suspended';
}

function getLinkedIds(keys: readonly string[], { links }: SchoolSnapshot): string[] {
  return keys.flatMap((key) => links.get(key) ?? []);
}

function findLinkedUsers(contact: PlannedContact, snapshot: SchoolSnapshot): User[] {
  return getLinkedIds(getIdentityKeys(contact), snapshot).flatMap((userId) => snapshot.users.get(userId) ?? []);
}

function findFamilies(familyIds: readonly (string | null)[], { families }: SchoolSnapshot): KnownFamily[] {
  return [...new Set(familyIds)].flatMap((familyId) => families.get(familyId ?? '') ?? []);
}

function findKnownStudents({ students }: PlannedFamily, snapshot: SchoolSnapshot): Student[] {
  return students.flatMap(({ externalId }) => snapshot.studentsByExternalId.get(externalId) ?? []);
}

/** Pairs contacts with members of `family`, each at most once: by identity key, then by name, then by similar name. */
export function matchMembers(
  contacts: readonly PlannedContact[],
  family: KnownFamily,
  snapshot: SchoolSnapshot,
): Map<PlannedContact, User> {
  const predicates: ((contact: PlannedContact, member: User) => boolean)[] = [
    (contact, member) => findLinkedUsers(contact, snapshot).some(({ id }) => id === member.id),
    (contact, member) => normalizeName(contact.name) === normalizeName(member.name),
    (contact, member) => isSimilarName(contact.name, member.name),
  ];
  const matches = new Map<PlannedContact, User>();
  const unmatchedMembers = new Set(family.members);
  for (const isMatch of predicates) {
    for (const contact of contacts.filter((candidate) => !matches.has(candidate))) {
      const member = [...unmatchedMembers].find((candidate) => isMatch(contact, candidate));
      if (!member) continue;
      matches.set(contact, member);
      unmatchedMembers.delete(member);
    }
  }
  return matches;
}

/** The name is compared even when the ids match, because another system may number its contacts from 1 again. */
export function isMasterListed(relatives: readonly PlannedContact[], family: KnownFamily): boolean {
  const master = family.members.find(({ id }) => id === family.masterUserId);
  return master !== undefined && relatives.some(({ name }) => isSimilarName(name, master.name));
}

/** Returns the stored families that `planned` describes: those of its students, or else of its family id or master. */
export function findCandidateFamilies(planned: PlannedFamily, snapshot: SchoolSnapshot): KnownFamily[] {
  const studentFamilyIds = findKnownStudents(planned, snapshot).map(({ familyId }) => familyId);
  const studentFamilies = findFamilies(studentFamilyIds, snapshot);
  if (studentFamilies.length > 0) return studentFamilies;

  const masterFamilyIds = planned.relatives
    .slice(0, 1)
    .flatMap((master) => findLinkedUsers(master, snapshot))
    .filter(({ role }) => role === 'master')
    .map(({ familyId }) => familyId);
  const familyIds = [...getLinkedIds(planned.students.flatMap(getFamilyKeys), snapshot), ...masterFamilyIds];
  return findFamilies(familyIds, snapshot).filter((family) => isMasterListed(planned.relatives, family));
}

/**
 * True when a relative of these people was removed, or one of their students has a restriction. A removed person whose
 * id, name and contact data all changed looks like a new contact, so the import adds no relative at all.
 */
export function isFamilyProtected(planned: PlannedFamily, snapshot: SchoolSnapshot): boolean {
  const knownStudents = findKnownStudents(planned, snapshot);
  const linkedUsers = planned.relatives.flatMap((relative) => findLinkedUsers(relative, snapshot));
  const relatedFamilies = findFamilies(
    [
      ...[...knownStudents, ...linkedUsers].map(({ familyId }) => familyId),
      ...getLinkedIds(planned.students.flatMap(getFamilyKeys), snapshot),
    ],
    snapshot,
  );
  const studentIds = [...knownStudents, ...relatedFamilies.flatMap(({ students }) => students)].map(({ id }) => id);
  return (
    linkedUsers.some(isRemovedUser) ||
    relatedFamilies.some(({ hasRemovedMember }) => hasRemovedMember) ||
    snapshot.restrictions.some(({ id, people }) => people.length > 0 && studentIds.includes(id))
  );
}

/** Checks the whole school, because the file may list the protected student under a new id, or only their sibling. */
export function isNameRestricted(name: string, { restrictions }: SchoolSnapshot): boolean {
  return restrictions.some(({ people }) => people.some((person) => isSimilarName(person.name, name)));
}
