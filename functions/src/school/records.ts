import type { Collection, StoredDocument } from '@/domain/database/collection';
import { type Student, studentsCollection } from '@/domain/school/student';
import type { StudentReferenceField } from '@/domain/school/student-filter';
import { normalizeSearchText } from '@/domain/text/search';
import type { DocumentStore } from '@/functions/src/database/document-store';

const MAX_COMPARED_RECORD_COUNT = 2000;
const MAX_DETACHED_STUDENT_COUNT = 2000;

/** Returns the records that the one being saved must differ from, or null when no record has a non-null `id`. */
export async function loadOtherRecords<T extends StoredDocument>(
  store: DocumentStore,
  collection: Collection<T>,
  id: string | null,
): Promise<T[] | null> {
  if (id !== null && !(await store.get(collection, id))) return null;
  const records = await store.query(collection, { limit: MAX_COMPARED_RECORD_COUNT });
  return records.filter((record) => record.id !== id);
}

/** Ignores case and accents. */
export function isNameInUse(records: readonly { name: string }[], name: string): boolean {
  return records.some((record) => normalizeSearchText(record.name) === normalizeSearchText(name));
}

export function queryStudents(
  store: DocumentStore,
  { field, id, status, limit }: { field: StudentReferenceField; id: string; status: Student['status']; limit: number },
): Promise<Student[]> {
  return store.query(studentsCollection, {
    where: [
      [field, '==', id],
      ['status', '==', status],
    ],
    limit,
  });
}

export async function findEnrolledStudent(
  store: DocumentStore,
  field: StudentReferenceField,
  id: string,
): Promise<Student | null> {
  const [student] = await queryStudents(store, { field, id, status: 'enrolled', limit: 1 });
  return student ?? null;
}

/** Clears `field` on the withdrawn students that refer to a deleted record. */
export async function detachWithdrawnStudents(
  store: DocumentStore,
  field: StudentReferenceField,
  id: string,
): Promise<void> {
  const students = await queryStudents(store, { field, id, status: 'withdrawn', limit: MAX_DETACHED_STUDENT_COUNT });
  for (const student of students) store.set(studentsCollection, { ...student, [field]: null });
}
