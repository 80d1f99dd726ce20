import { useAccount } from '@/contexts/account-context';
import { eventsCollection, type SchoolEvent } from '@/domain/events/event';
import { type EventAttendance, eventAttendancesCollection } from '@/domain/events/event-attendance';
import { useDocument } from '@/hooks/data/use-document';
import { useQuery } from '@/hooks/data/use-query';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { combineLoadables, getLoadedData, type Loadable, mapLoadable } from '@/utils/loadable';

/** The largest limit that Firestore accepts from a client. */
const MAX_ATTENDEE_COUNT = 10_000;

export interface AttendedEvent {
  event: SchoolEvent;
  attendances: EventAttendance[];
}

/** Latest first. For staff and admins. */
export function useEventAttendances(eventId: string | null): Loadable<EventAttendance[]> {
  return useQuery(
    eventAttendancesCollection,
    eventId ? { where: [['eventId', '==', eventId]], orderBy: [['at', 'desc']], limit: MAX_ATTENDEE_COUNT } : null,
  );
}

/** Ready once the gate directory, which has the attendees' names, is ready too. */
export function useAttendedEvent(eventId: string | null): Loadable<AttendedEvent | null> {
  const sources = combineLoadables(
    useDocument(eventsCollection, eventId),
    useEventAttendances(eventId),
    useDirectoryStatus(),
  );
  return mapLoadable(sources, ([event, attendances]) => event && { event, attendances });
}

export function useOwnAttendance(eventId: string): EventAttendance | null {
  // A query, because the rules deny a read by id of a document that does not exist.
  const attendances = useQuery(eventAttendancesCollection, {
    where: [
      ['eventId', '==', eventId],
      ['userId', '==', useAccount().user.id],
    ],
    limit: 1,
  });
  return getLoadedData(attendances)?.[0] ?? null;
}
