import { type Student, studentsCollection } from '@/domain/school/student';
import type { StudentReferenceField } from '@/domain/school/student-filter';
import type { DocumentStore } from '@/functions/src/database/document-store';

const MAX_DETACHED_STUDENT_COUNT = 2000;

function queryStudents(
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
