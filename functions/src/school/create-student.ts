import { type Student, studentsCollection } from '@/domain/school/student';
import { generateId } from '@/functions/src/codes/generate-code';
import type { SchoolContext } from '@/functions/src/commands/context';

/** Writes an enrolled student. `mayLeaveAlone` defaults to the school's policy. */
export function createStudent(
  { store, school, now }: Pick<SchoolContext, 'store' | 'school' | 'now'>,
  fields: Pick<Student, 'name'> & Partial<Student>,
): Student {
  const student: Student = {
    id: generateId(),
    familyId: null,
    externalId: null,
    status: 'enrolled',
    photoUrl: null,
    groupId: null,
    exitScheduleId: null,
    mayLeaveAlone: !school.policy.requireExitValidationDefault,
    qrSubjectId: generateId(),
    nfcTagId: null,
    createdAt: now,
    ...fields,
  };
  store.set(studentsCollection, student);
  return student;
}
