import { createRefusal } from '@/domain/commands/result';
import { documentsCollection } from '@/domain/documents/document';
import { groupsCollection } from '@/domain/school/group';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { detachWithdrawnStudents, findEnrolledStudent } from './student-references';

export const deleteGroup: CommandHandler<'deleteGroup'> = async ({ store }, { id }) => {
  const group = await store.get(groupsCollection, id);
  if (!group) return createRefusal('notFound');
  const student = await findEnrolledStudent(store, 'groupId', id);
  if (student) return createRefusal('groupHasStudents', { name: student.name });
  const [openDocument] = await store.query(documentsCollection, {
    where: [
      ['groupIds', 'array-contains', id],
      ['isOpen', '==', true],
    ],
    limit: 1,
  });
  if (openDocument) return createRefusal('groupHasDocuments', { title: openDocument.title });

  await detachWithdrawnStudents(store, 'groupId', id);
  store.delete(groupsCollection, id);
  return acceptCommand(null, { recordId: id, label: group.name });
};
