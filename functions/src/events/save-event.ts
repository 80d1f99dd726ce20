import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { eventsCollection } from '@/domain/events/event';
import { groupsCollection } from '@/domain/school/group';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyEventEdit, notifyInvitees } from './notify-invitees';

export const saveEvent: CommandHandler<'saveEvent'> = async (context, { eventId, ...fields }) => {
  const { store, schoolDay } = context;
  // Unknown ids are dropped, not refused: the form cannot deselect a group that was deleted after it was invited.
  const [previous, groups, users] = await Promise.all([
    store.get(eventsCollection, eventId),
    store.getMany(groupsCollection, fields.isOpenToEveryone ? [] : fields.allowedGroupIds),
    store.getMany(usersCollection, fields.isOpenToEveryone ? [] : fields.allowedUserIds),
  ]);
  if (eventId !== null && !previous) return createRefusal('notFound');
  if (previous?.cancelReason) return createRefusal('eventCancelled');
  if (fields.date < schoolDay && fields.date !== previous?.date) return createRefusal('eventDatePast');
  if (!fields.isOpenToEveryone && groups.length + users.length === 0) return createRefusal('invalidInput');

  const event = {
    ...fields,
    id: eventId ?? generateId(),
    allowedGroupIds: groups.map(({ id }) => id),
    allowedUserIds: users.map(({ id }) => id),
    cancelReason: null,
  };
  store.set(eventsCollection, event);
  if (!previous) notifyInvitees(context, 'invited', event);
  else if (event.date >= schoolDay) notifyEventEdit(context, previous, event);
  return acceptCommand({ eventId: event.id }, { recordId: event.id, label: event.title });
};
