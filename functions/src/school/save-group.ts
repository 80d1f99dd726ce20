import { createRefusal } from '@/domain/commands/result';
import { groupsCollection } from '@/domain/school/group';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { isNameInUse, loadOtherRecords } from './unique-records';

export const saveGroup: CommandHandler<'saveGroup'> = async ({ store }, { id, name }) => {
  const otherGroups = await loadOtherRecords(store, groupsCollection, id);
  if (!otherGroups) return createRefusal('notFound');
  if (isNameInUse(otherGroups, name)) return createRefusal('groupNameInUse');

  const group = { id: id ?? generateId(), name };
  store.set(groupsCollection, group);
  return acceptCommand(null, { recordId: group.id, label: name });
};
