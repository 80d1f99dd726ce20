import type { SchoolEvent } from '@/domain/events/event';
import type { CommandContext } from '@/functions/src/commands/context';
import type { NotificationAudience } from '@/functions/src/notifications/notification-audience';
import { enqueueNotificationJob } from '@/functions/src/notifications/notification-job';
import { createEventNotification, type EventMessageKind } from './messages';

/** Notifies everyone whom `event` invites, except the groups and users in `excludedIds`. */
export function notifyInvitees(
  context: CommandContext,
  kind: EventMessageKind,
  event: SchoolEvent,
  excludedIds: readonly string[] = [],
): void {
  const groupIds = event.allowedGroupIds.filter((id) => !excludedIds.includes(id));
  const userIds = event.allowedUserIds.filter((id) => !excludedIds.includes(id));
  if (!event.isOpenToEveryone && groupIds.length + userIds.length === 0) return;

  const audience: NotificationAudience = event.isOpenToEveryone
    ? { type: 'school' }
    : { type: 'groupsAndUsers', groupIds, userIds };
  enqueueNotificationJob(context, audience, createEventNotification(kind, event), context.caller.id);
}

/** A new date, time or location notifies every invitee. Any other edit notifies only those whom it adds. */
export function notifyEventEdit(context: CommandContext, previous: SchoolEvent, event: SchoolEvent): void {
  if (event.date !== previous.date || event.time !== previous.time || event.location !== previous.location) {
    notifyInvitees(context, 'changed', event);
  } else if (!previous.isOpenToEveryone) {
    notifyInvitees(context, 'invited', event, [...previous.allowedGroupIds, ...previous.allowedUserIds]);
  }
}
