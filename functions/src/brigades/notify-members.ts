import { usersCollection } from '@/domain/account/user';
import type { Brigade } from '@/domain/brigades/brigade';
import type { SchoolContext } from '@/functions/src/commands/context';
import { isNotifiedOfSchoolLife } from '@/functions/src/notifications/notification-audience';
import { notifyUser } from '@/functions/src/notifications/notify';
import { type BrigadeMessageKind, createBrigadeNotification } from './messages';

export async function notifyMembers(
  context: SchoolContext,
  kind: BrigadeMessageKind,
  brigade: Brigade,
  userIds: readonly string[],
): Promise<void> {
  const users = await context.store.getMany(usersCollection, userIds);
  const notification = createBrigadeNotification(kind, brigade);
  for (const user of users.filter(isNotifiedOfSchoolLife)) notifyUser(context, user, notification);
}

export async function notifyBrigadeEdit(context: SchoolContext, previous: Brigade, brigade: Brigade): Promise<void> {
  const addedIds = brigade.userIds.filter((id) => !previous.userIds.includes(id));
  const removedIds = previous.userIds.filter((id) => !brigade.userIds.includes(id));
  const retainedIds = brigade.userIds.filter((id) => previous.userIds.includes(id));
  const isChanged =
    brigade.week !== previous.week || brigade.task !== previous.task || brigade.instructions !== previous.instructions;

  await notifyMembers(context, 'assigned', brigade, addedIds);
  await notifyMembers(context, 'removed', previous, removedIds);
  if (isChanged) await notifyMembers(context, 'changed', brigade, retainedIds);
}
