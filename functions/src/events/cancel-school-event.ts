import { createRefusal } from '@/domain/commands/result';
import { eventsCollection } from '@/domain/events/event';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyInvitees } from './notify-invitees';

export const cancelSchoolEvent: CommandHandler<'cancelSchoolEvent'> = async (context, { eventId, reason }) => {
  const event = await context.store.get(eventsCollection, eventId);
  if (!event) return createRefusal('notFound');
  if (event.cancelReason !== null) return createRefusal('eventCancelled');
  if (event.date < context.schoolDay) return createRefusal('eventDatePast');

  const cancelledEvent = { ...event, cancelReason: reason };
  context.store.set(eventsCollection, cancelledEvent);
  notifyInvitees(context, 'cancelled', cancelledEvent);
  return acceptCommand(null, { recordId: eventId, label: event.title });
};
