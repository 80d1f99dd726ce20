import { createRefusal } from '@/domain/commands/result';
import { medicalRecordsCollection } from '@/domain/records/medical-record';
import { studentsCollection } from '@/domain/school/student';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const saveMedicalRecord: CommandHandler<'saveMedicalRecord'> = async ({ store, caller, now }, record) => {
  const { familyId } = caller;
  const studentIds = record.sections.map(({ studentId }) => studentId);
  const students = await store.getMany(studentsCollection, studentIds);
  const ownStudentCount = students.filter((student) => student.familyId === familyId).length;
  if (familyId === null || ownStudentCount !== studentIds.length) return createRefusal('forbidden');

  store.set(medicalRecordsCollection, { ...record, id: familyId, savedAt: now });
  return acceptCommand(null, { recordId: familyId, studentIds });
};
