import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { familiesCollection } from '@/domain/family/family';
import { eraseUser } from '@/functions/src/account/deletion/erase-user';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { revokeFamilyCodes } from '@/functions/src/family/revoke-family-codes';
import { detachWithdrawnStudents, findEnrolledStudent } from '@/functions/src/school/student-references';

export const deleteFamily: CommandHandler<'deleteFamily'> = async (context, { familyId }) => {
  const { store } = context;
  if (!(await store.get(familiesCollection, familyId))) return createRefusal('notFound');
  const student = await findEnrolledStudent(store, 'familyId', familyId);
  if (student) return createRefusal('familyHasStudents', { name: student.name });

  await revokeFamilyCodes(context, familyId);
  // Unlike memberIds, the query includes the relatives whom the master deleted, who still have their personal data.
  const members = await store.query(usersCollection, { where: [['familyId', '==', familyId]] });
  // eraseUser refuses no member of a family with no enrolled student, and deletes its address and medical record.
  for (const member of members) await eraseUser(context, member);
  await detachWithdrawnStudents(store, 'familyId', familyId);
  store.delete(familiesCollection, familyId);
  return acceptCommand(null, { recordId: familyId });
};
