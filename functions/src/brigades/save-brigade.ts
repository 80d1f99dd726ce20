import { COMMUNITY_ROLES, hasRole, isActiveUser, usersCollection } from '@/domain/account/user';
import { brigadesCollection, createMemberFields, MAX_WEEKLY_BRIGADE_COUNT } from '@/domain/brigades/brigade';
import { getIsoWeek } from '@/domain/brigades/iso-week';
import { createRefusal } from '@/domain/commands/result';
import { sortByName } from '@/domain/text/search';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyBrigadeEdit, notifyMembers } from './notify-members';

export const saveBrigade: CommandHandler<'saveBrigade'> = async (context, { brigadeId, userIds, ...fields }) => {
  const { store, schoolDay, now } = context;
  const [previous, users, weekBrigades] = await Promise.all([
    store.get(brigadesCollection, brigadeId),
    store.getMany(usersCollection, userIds),
    store.query(brigadesCollection, { where: [['week', '==', fields.week]], limit: MAX_WEEKLY_BRIGADE_COUNT }),
  ]);
  if (brigadeId !== null && !previous) return createRefusal('notFound');
  if (fields.week < getIsoWeek(schoolDay)) return createRefusal('brigadeWeekPast');
  if (fields.week !== previous?.week && weekBrigades.length === MAX_WEEKLY_BRIGADE_COUNT) {
    return createRefusal('brigadeWeekFull', { limit: MAX_WEEKLY_BRIGADE_COUNT });
  }
  const members = users.filter((user) => isActiveUser(user, now) && hasRole(user, COMMUNITY_ROLES));
  if (members.length < new Set(userIds).size) return createRefusal('brigadeMemberInactive');

  const brigade = { ...fields, ...createMemberFields(sortByName(members)), id: brigadeId ?? generateId() };
  store.set(brigadesCollection, brigade);
  if (previous) await notifyBrigadeEdit(context, previous, brigade);
  else await notifyMembers(context, 'assigned', brigade, brigade.userIds);
  return acceptCommand({ brigadeId: brigade.id }, { recordId: brigade.id, label: brigade.task });
};
