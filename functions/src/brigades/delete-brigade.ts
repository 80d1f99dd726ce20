import { brigadesCollection } from '@/domain/brigades/brigade';
import { getIsoWeek } from '@/domain/brigades/iso-week';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyMembers } from './notify-members';

export const deleteBrigade: CommandHandler<'deleteBrigade'> = async (context, { brigadeId }) => {
  const brigade = await context.store.get(brigadesCollection, brigadeId);
  if (!brigade) return createRefusal('notFound');
  if (brigade.week < getIsoWeek(context.schoolDay)) return createRefusal('brigadeWeekPast');

  context.store.delete(brigadesCollection, brigadeId);
  await notifyMembers(context, 'removed', brigade, brigade.userIds);
  return acceptCommand(null, { recordId: brigadeId, label: brigade.task });
};
