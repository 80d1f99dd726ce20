import { createRefusal } from '@/domain/commands/result';
import { familiesCollection } from '@/domain/family/family';
import { studentsCollection } from '@/domain/school/student';
import { createUser } from '@/functions/src/account/create-user';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { moveStudent } from '@/functions/src/school/move-student';
import { checkEmailUnused } from './person-records';

export const createFamily: CommandHandler<'createFamily'> = async (context, { familyName, studentId, ...contact }) => {
  const { store } = context;
  const student = await store.get(studentsCollection, studentId);
  if (studentId !== null && student?.status !== 'enrolled') return createRefusal('notFound');
  if (student?.familyId) return createRefusal('studentAlreadyLinked');
  const emailRefusal = await checkEmailUnused(store, contact.email);
  if (emailRefusal) return emailRefusal;

  const familyId = generateId();
  const master = await createUser(context, { ...contact, email: contact.email || null, role: 'master', familyId });
  store.set(familiesCollection, { id: familyId, name: familyName, masterUserId: master.id, memberIds: [master.id] });
  if (student) await moveStudent(context, student, familyId);
  return acceptCommand(
    { familyId },
    { recordId: familyId, userId: master.id, studentIds: student ? [student.id] : [] },
  );
};
