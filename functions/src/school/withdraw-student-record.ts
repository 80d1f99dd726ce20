import { type Student, studentsCollection } from '@/domain/school/student';
import { boardingPassesCollection } from '@/domain/transport/boarding-pass';
import { generateId } from '@/functions/src/codes/generate-code';
import type { SchoolContext } from '@/functions/src/commands/context';
import { closeOpenPickup } from './close-open-pickup';

/** Withdraws `student` and invalidates their card, tag and boarding pass. Reads by id only, so it works in bulk. */
export async function withdrawStudentRecord(context: SchoolContext, student: Student): Promise<void> {
  const { store } = context;
  store.set(studentsCollection, { ...student, status: 'withdrawn', qrSubjectId: generateId(), nfcTagId: null });
  const [boardingPass] = await Promise.all([
    store.get(boardingPassesCollection, student.id),
    closeOpenPickup(context, student),
  ]);
  if (boardingPass) store.delete(boardingPassesCollection, boardingPass.id);
}
