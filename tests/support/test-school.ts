import { backend } from '@/dev/backend';
import { RECORDED_PUSHES_PATH } from '@/dev/functions/create-dev-services';
import { buildSchool, buildStudent, buildUser, getTimeZoneAtHour } from '@/dev/seed/builders';
import { TEST_PASSWORD } from '@/dev/seed/logins';
import { type User, usersCollection } from '@/domain/account/user';
import type { Collection, QuerySpec, StoredDocument } from '@/domain/database/collection';
import { familiesCollection } from '@/domain/family/family';
import { notificationsCollection } from '@/domain/notifications/notification';
import { islandsCollection } from '@/domain/school/island';
import { type School, schoolsCollection } from '@/domain/school/school';
import { type Student, studentsCollection } from '@/domain/school/student';
import { generateId } from '@/functions/src/codes/generate-code';
import { openReader } from '@/functions/src/database/document-reader';
import { runTransaction } from '@/functions/src/database/document-store';

type SchoolRef = Pick<School, 'id'>;

export async function saveDocument<T extends StoredDocument>(
  school: SchoolRef,
  collection: Collection<T>,
  document: T,
) {
  await runTransaction(backend.firestore, school.id, async (store) => store.set(collection, document));
  return document;
}

export function readDocument<T extends StoredDocument>(school: SchoolRef, collection: Collection<T>, id: string) {
  return openReader(backend.firestore, school.id).get(collection, id);
}

export function readDocuments<T extends StoredDocument>(
  school: SchoolRef,
  collection: Collection<T>,
  spec: QuerySpec<T> = {},
) {
  return openReader(backend.firestore, school.id).query(collection, spec);
}

export async function updateDocument<T extends StoredDocument>(
  school: SchoolRef,
  collection: Collection<T>,
  id: string,
  fields: Partial<T>,
) {
  const document = await readDocument(school, collection, id);
  if (!document) throw new Error(`No document of "${collection.name}" has the id "${id}"`);
  return saveDocument(school, collection, { ...document, ...fields });
}

export function readNotifications(user: Pick<User, 'id' | 'schoolId'>) {
  return readDocuments({ id: user.schoolId }, notificationsCollection, { where: [['userId', '==', user.id]] });
}

export async function readRecordedPushes(user: Pick<User, 'id'>) {
  const snapshot = await backend.firestore.collection(RECORDED_PUSHES_PATH).where('userId', '==', user.id).get();
  return snapshot.docs.map((document) => document.data());
}

/** Creates an isolated school with the island "blue". Its local time is between 08:00 and 08:59. */
export async function createTestSchool(fields: Partial<School> = {}) {
  const school = buildSchool({ id: generateId(), timeZone: getTimeZoneAtHour(8, Date.now()), ...fields });
  await saveDocument(school, schoolsCollection, school);
  await saveDocument(school, islandsCollection, { id: 'blue', name: 'Blue', colorHex: '#2563EB' });
  return school;
}

/** Creates a user who can sign in, unless `registeredAt` is null. */
export async function createTestUser(school: SchoolRef, fields: Pick<User, 'role'> & Partial<User>) {
  const id = generateId();
  const user = buildUser({ id, schoolId: school.id, email: `${id.toLowerCase()}@example.com`, ...fields });
  if (user.registeredAt !== null)
    await backend.auth.createUser({ uid: user.id, email: user.email ?? undefined, password: TEST_PASSWORD });
  return saveDocument(school, usersCollection, user);
}

export function createTestStudent(school: SchoolRef, fields: Partial<Student> = {}) {
  return saveDocument(school, studentsCollection, buildStudent({ id: generateId(), ...fields }));
}

/** Creates a master (Elena), a relative (Daniel), a student (Sofía) and a sibling (Mateo). */
export async function createTestFamily(school: SchoolRef, name = 'Ruiz') {
  const familyId = generateId();
  const [master, relative, student, sibling] = await Promise.all([
    createTestUser(school, { familyId, role: 'master', name: `Elena ${name}`, relationship: 'mother' }),
    createTestUser(school, { familyId, role: 'relative', name: `Daniel ${name}`, relationship: 'father' }),
    createTestStudent(school, { familyId, name: `Sofía ${name}` }),
    createTestStudent(school, { familyId, name: `Mateo ${name}` }),
  ]);
  const family = await saveDocument(school, familiesCollection, {
    id: familyId,
    name,
    masterUserId: master.id,
    memberIds: [master.id, relative.id],
  });
  return { family, master, relative, student, sibling };
}

/** A school with one family and one member of the gate staff. */
export async function createTestCampus(schoolFields: Partial<School> = {}) {
  const school = await createTestSchool(schoolFields);
  const [familyRecords, staff] = await Promise.all([
    createTestFamily(school),
    createTestUser(school, { role: 'staff' }),
  ]);
  return { school, staff, ...familyRecords };
}
