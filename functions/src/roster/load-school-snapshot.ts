import { type User, usersCollection } from '@/domain/account/user';
import { splitIntoBatches } from '@/domain/database/batches';
import { type Collection, MAX_IN_FILTER_SIZE, type StoredDocument } from '@/domain/database/collection';
import { familiesCollection } from '@/domain/family/family';
import { indexById } from '@/domain/gate/gate-records';
import { getFamilyKeys, getIdentityKeys, getStudentKey, type PlannedFamily } from '@/domain/roster/planned-family';
import { isRemovedUser, type KnownFamily, type SchoolSnapshot } from '@/domain/roster/school-snapshot';
import { studentsCollection } from '@/domain/school/student';
import type { SchoolContext } from '@/functions/src/commands/context';
import type { DocumentReader } from '@/functions/src/database/document-reader';
import { loadRestrictions } from '@/functions/src/restrictions/restriction-records';
import { getLinkId, rosterFamiliesCollection, rosterLinksCollection } from './collections';

async function queryByValues<T extends StoredDocument>(
  reader: DocumentReader,
  collection: Collection<T>,
  field: keyof T & string,
  values: readonly string[],
): Promise<T[]> {
  const batches = splitIntoBatches([...new Set(values)], MAX_IN_FILTER_SIZE);
  return (
    await Promise.all(batches.map((batch) => reader.query(collection, { where: [[field, 'in', batch]] })))
  ).flat();
}

async function loadLinks({ store, school }: SchoolContext, keys: readonly string[]): Promise<Map<string, string[]>> {
  const links = new Map<string, string[]>();
  await Promise.all(
    keys.map(async (key) => {
      const link = await store.get(rosterLinksCollection, getLinkId(school.id, key));
      if (link) links.set(key, link.recordIds);
    }),
  );
  return links;
}

async function loadKnownFamilies(reader: DocumentReader, familyIds: readonly string[]): Promise<KnownFamily[]> {
  const [families, rosterFamilies, users, students] = await Promise.all([
    reader.getMany(familiesCollection, familyIds),
    reader.getMany(rosterFamiliesCollection, familyIds),
    queryByValues(reader, usersCollection, 'familyId', familyIds),
    queryByValues(reader, studentsCollection, 'familyId', familyIds),
  ]);
  return families.map((family) => {
    const familyUsers = users.filter(({ familyId }) => familyId === family.id);
    const members = familyUsers.filter((user) => !isRemovedUser(user));
    const importedUserIds = rosterFamilies.find(({ id }) => id === family.id)?.importedUserIds ?? [];
    return {
      ...family,
      members,
      students: students.filter(({ familyId }) => familyId === family.id),
      importedUserIds,
      hasRemovedMember:
        familyUsers.some(isRemovedUser) || importedUserIds.some((userId) => !members.some(({ id }) => id === userId)),
    };
  });
}

/** Adds the keys of users whom the office created by hand, who have no stored link. */
function addUserLinks(links: Map<string, string[]>, users: readonly User[]): void {
  for (const user of users)
    for (const key of getIdentityKeys({ ...user, externalId: null }))
      links.set(key, [...(links.get(key) ?? []), user.id]);
}

/** True when an earlier import linked the master and every student, so the master needs no search by name. */
function isFamilyImported(
  { students, relatives: [master] }: PlannedFamily,
  studentLinks: ReadonlyMap<string, string[]>,
  userLinks: ReadonlyMap<string, string[]>,
): boolean {
  const isMasterLinked = master !== undefined && getIdentityKeys(master).some((key) => userLinks.has(key));
  return isMasterLinked && students.every((student) => studentLinks.has(getStudentKey(student)));
}

/** With `isInitialLoad`, every stored person came from this import and has a link, so no query searches for others. */
export async function loadSchoolSnapshot(
  context: SchoolContext,
  families: readonly PlannedFamily[],
  isInitialLoad: boolean,
): Promise<SchoolSnapshot> {
  const { store } = context;
  const plannedStudents = families.flatMap(({ students }) => students);
  const [studentLinks, userLinks] = await Promise.all([
    loadLinks(context, plannedStudents.map(getStudentKey)),
    loadLinks(context, families.flatMap(({ relatives }) => relatives).flatMap(getIdentityKeys)),
  ]);
  const externalIds = plannedStudents
    .filter((student) => !isInitialLoad || studentLinks.has(getStudentKey(student)))
    .map(({ externalId }) => externalId);
  const masterNames = families
    .filter((family) => !isInitialLoad && !isFamilyImported(family, studentLinks, userLinks))
    .flatMap(({ relatives }) => relatives[0]?.name ?? []);
  const [students, namedUsers, familyLinks, restrictions] = await Promise.all([
    queryByValues(store, studentsCollection, 'externalId', externalIds),
    queryByValues(store, usersCollection, 'name', masterNames),
    loadLinks(context, plannedStudents.flatMap(getFamilyKeys)),
    loadRestrictions(store),
  ]);
  addUserLinks(userLinks, namedUsers);

  const users = await store.getMany(usersCollection, [...userLinks.values()].flat());
  const familyIds = [
    ...[...students, ...users].flatMap(({ familyId }) => familyId ?? []),
    ...[...familyLinks.values()].flat(),
  ];
  return {
    studentsByExternalId: new Map(students.map((student) => [student.externalId, student])),
    families: indexById(await loadKnownFamilies(store, familyIds)),
    users: indexById(users),
    links: new Map([...userLinks, ...familyLinks, ...studentLinks]),
    restrictions,
  };
}
