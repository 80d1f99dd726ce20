import { isFamilyMember, type User, usersCollection } from '@/domain/account/user';
import { MAX_FAMILY_STUDENT_COUNT } from '@/domain/family/family';
import { type Student, studentsCollection } from '@/domain/school/student';
import type { DocumentReader } from '@/functions/src/database/document-reader';

/** Returns null when `userId` is deleted or belongs to another family. */
export async function loadFamilyMember(
  reader: DocumentReader,
  familyId: string | null,
  userId: string,
): Promise<User | null> {
  const user = await reader.get(usersCollection, userId);
  return user && user.status !== 'deleted' && isFamilyMember(user, familyId) ? user : null;
}

export function loadEnrolledStudents(reader: DocumentReader, familyId: string): Promise<Student[]> {
  return reader.query(studentsCollection, {
    where: [
      ['familyId', '==', familyId],
      ['status', '==', 'enrolled'],
    ],
    limit: MAX_FAMILY_STUDENT_COUNT,
  });
}

/** Returns null unless every id in `studentIds` is an enrolled student of `familyId`. */
export async function loadSelectedStudents(
  reader: DocumentReader,
  familyId: string,
  studentIds: readonly string[],
): Promise<Student[] | null> {
  const students = await reader.getMany(studentsCollection, studentIds);
  const validStudents = students.filter((student) => student.familyId === familyId && student.status === 'enrolled');
  return validStudents.length === studentIds.length ? validStudents : null;
}
