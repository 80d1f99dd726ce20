import { createRefusal, type Refusal } from '@/domain/commands/result';
import { exitSchedulesCollection } from '@/domain/school/exit-schedule';
import { groupsCollection } from '@/domain/school/group';
import { type Student, studentsCollection } from '@/domain/school/student';
import { type Acceptance, acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import type { DocumentStore } from '@/functions/src/database/document-store';

async function updateStudents(
  store: DocumentStore,
  studentIds: string[],
  fields: Partial<Student>,
  label: string,
): Promise<Acceptance<null> | Refusal> {
  const students = await store.getMany(studentsCollection, studentIds);
  if (students.length !== new Set(studentIds).size) return createRefusal('notFound');

  for (const student of students) store.set(studentsCollection, { ...student, ...fields });
  return acceptCommand(null, { studentIds, label });
}

export const assignGroup: CommandHandler<'assignGroup'> = async ({ store }, { id, studentIds }) => {
  const group = await store.get(groupsCollection, id);
  if (!group) return createRefusal('notFound');
  return updateStudents(store, studentIds, { groupId: id }, group.name);
};

export const assignExitSchedule: CommandHandler<'assignExitSchedule'> = async ({ store }, { id, studentIds }) => {
  const exitSchedule = await store.get(exitSchedulesCollection, id);
  if (!exitSchedule) return createRefusal('notFound');
  return updateStudents(store, studentIds, { exitScheduleId: id }, exitSchedule.time);
};
