import { createRefusal, type Refusal } from '@/domain/commands/result';
import { familiesCollection, MAX_FAMILY_STUDENT_COUNT } from '@/domain/family/family';
import { exitSchedulesCollection } from '@/domain/school/exit-schedule';
import { groupsCollection } from '@/domain/school/group';
import { type Student, studentsCollection } from '@/domain/school/student';
import type { DocumentStore } from '@/functions/src/database/document-store';
import { loadEnrolledStudents } from '@/functions/src/family/family-records';

/** Checks that the group and exit schedule exist, and that no student other than `studentId` has `externalId`. */
export async function checkStudentFields(
  store: DocumentStore,
  studentId: string | null,
  { groupId, exitScheduleId, externalId }: Pick<Student, 'groupId' | 'exitScheduleId' | 'externalId'>,
): Promise<Refusal | null> {
  if (groupId !== null && !(await store.get(groupsCollection, groupId))) return createRefusal('notFound');
  if (exitScheduleId !== null && !(await store.get(exitSchedulesCollection, exitScheduleId)))
    return createRefusal('notFound');
  if (externalId === null) return null;

  const holders = await store.query(studentsCollection, { where: [['externalId', '==', externalId]], limit: 2 });
  const otherHolder = holders.find(({ id }) => id !== studentId);
  return otherHolder ? createRefusal('externalIdInUse', { name: otherHolder.name }) : null;
}

/** Checks that the family exists and can take one more enrolled student. A null `familyId` passes. */
export async function checkFamilyCapacity(store: DocumentStore, familyId: string | null): Promise<Refusal | null> {
  if (familyId === null) return null;
  if (!(await store.get(familiesCollection, familyId))) return createRefusal('notFound');

  const limit = MAX_FAMILY_STUDENT_COUNT;
  const students = await loadEnrolledStudents(store, familyId);
  return students.length < limit ? null : createRefusal('familyHasMaxStudents', { limit });
}
