import { useAccount } from '@/contexts/account-context';
import { eventsCollection, type SchoolEvent } from '@/domain/events/event';
import { checkAttendanceOpen, isInvited } from '@/domain/events/event-access';
import { MINUTE_MS } from '@/domain/time/duration';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/use-paged-query';
import { useFamilyStudents } from '@/hooks/family/use-students-today';
import { useNow } from '@/hooks/time/use-now';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { type Loadable, mapLoadable } from '@/utils/loadable';

export const EVENT_PERIODS = ['upcoming', 'past'] as const;
export type EventPeriod = (typeof EVENT_PERIODS)[number];

export type InvitationStatus = 'cancelled' | 'everyone' | 'invited' | 'notInvited';

/** Nearest first. An event is upcoming until its school day ends. */
export function useEvents(period: EventPeriod): PagedQuery<SchoolEvent> {
  const direction = period === 'upcoming' ? 'asc' : 'desc';
  return usePagedQuery(eventsCollection, {
    where: [['date', period === 'upcoming' ? '>=' : '<', useSchoolDay()]],
    orderBy: [
      ['date', direction],
      ['time', direction],
    ],
  });
}

/** Loads a function that returns the signed-in user's invitation status for an event. */
export function useInvitationStatus(): Loadable<(event: SchoolEvent) => InvitationStatus> {
  const { user } = useAccount();
  return mapLoadable(useFamilyStudents(), (students) => (event) => {
    if (event.cancelReason !== null) return 'cancelled';
    if (event.isOpenToEveryone) return 'everyone';
    return isInvited(event, { type: 'user', user }, students) ? 'invited' : 'notInvited';
  });
}

export function useIsAttendanceOpen(event: SchoolEvent): boolean {
  return checkAttendanceOpen(event, useNow(MINUTE_MS), useAccount().school.timeZone) === null;
}
