import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { withdrawStudents } from '@/functions/src/school/withdrawal';
import { getBatchId, rosterBatchesCollection } from './collections';

export const withdrawUnlistedStudents: CommandHandler<'withdrawUnlistedStudents'> = async (
  context,
  { importId, studentIds },
) => {
  const { store } = context;
  const firstBatch = await store.get(rosterBatchesCollection, getBatchId(importId, 0));
  if (!firstBatch) return createRefusal('rosterImportIncomplete');

  const batchIds = Array.from({ length: firstBatch.batchCount }, (_, batchIndex) => getBatchId(importId, batchIndex));
  const batches = await store.getMany(rosterBatchesCollection, batchIds);
  if (batches.length < batchIds.length || batches.some(({ hasUnidentifiedRow }) => hasUnidentifiedRow))
    return createRefusal('rosterImportIncomplete');

  const students = await store.getMany(studentsCollection, studentIds);
  if (students.length < new Set(studentIds).size) return createRefusal('notFound');
  const listedIds = new Set(batches.flatMap(({ listedStudentIds }) => listedStudentIds));
  if (students.some(({ id, externalId }) => listedIds.has(id) || externalId === null))
    return createRefusal('rosterStudentListed');

  const enrolledStudents = students.filter(({ status }) => status === 'enrolled');
  return (await withdrawStudents(context, enrolledStudents)) ?? acceptCommand(null, { studentIds, recordId: importId });
};
