import { createRefusal } from '@/domain/commands/result';
import { findMedicalSection, medicalRecordsCollection } from '@/domain/records/medical-record';
import { studentsCollection } from '@/domain/school/student';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

/** A command instead of a Firestore read, so that each access is logged and omits the siblings' sections. */
export const readMedicalSection: CommandHandler<'readMedicalSection'> = async ({ store }, { studentId }) => {
  const student = await store.get(studentsCollection, studentId);
  if (!student) return createRefusal('notFound');

  const record = await store.get(medicalRecordsCollection, student.familyId);
  const output = record && {
    section: findMedicalSection(record, studentId),
    emergencyPhone: record.emergencyPhone,
    savedAt: record.savedAt,
  };
  return acceptCommand(output, { studentIds: [studentId] });
};
