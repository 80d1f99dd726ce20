import { createRefusal, type Refusal } from '@/domain/commands/result';
import { isOnCampus } from '@/domain/gate/student-status';
import { type Student, studentsCollection } from '@/domain/school/student';
import { boardingPassesCollection } from '@/domain/transport/boarding-pass';
import { generateId } from '@/functions/src/codes/generate-code';
import type { SchoolContext } from '@/functions/src/commands/context';
import { loadDailyStatus } from '@/functions/src/gate/open-records';
import { revokeStudentPickups } from './revoke-student-pickups';

async function checkNotOnCampus(context: SchoolContext, { id, name }: Student): Promise<Refusal | null> {
  const status = await loadDailyStatus(context, id);
  return status && isOnCampus(status) ? createRefusal('studentStillOnCampus', { name }) : null;
}

/**
 * Withdraws `students` and invalidates their pickups, cards, tags and boarding passes.
 * Refuses, and writes nothing, while one is on campus, because the gate releases no withdrawn student.
 */
export async function withdrawStudents(context: SchoolContext, students: readonly Student[]): Promise<Refusal | null> {
  const { store } = context;
  const refusals = await Promise.all(students.map((student) => checkNotOnCampus(context, student)));
  const firstRefusal = refusals.find(Boolean);
  if (firstRefusal) return firstRefusal;

  await revokeStudentPickups(context, students);
  for (const student of students)
    store.set(studentsCollection, { ...student, status: 'withdrawn', qrSubjectId: generateId(), nfcTagId: null });

  const studentIds = students.map(({ id }) => id);
  for (const { id } of await store.getMany(boardingPassesCollection, studentIds))
    store.delete(boardingPassesCollection, id);
  return null;
}
