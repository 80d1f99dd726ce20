import type { SeedContext } from '@/dev/seed/seed-context';
import { usersCollection } from '@/domain/account/user';
import { eventsCollection, type SchoolEvent } from '@/domain/events/event';
import { eventAttendancesCollection, getEventAttendanceId } from '@/domain/events/event-attendance';
import { MINUTE_MS } from '@/domain/time/duration';
import { addDays, getTimestamp } from '@/domain/time/school-time';

type EventPlan = Pick<SchoolEvent, 'id' | 'title' | 'kind' | 'time' | 'location' | 'description'> &
  Partial<SchoolEvent> & { dayOffset: number; attendeeCount?: number };

const EVENT_PLANS: EventPlan[] = [
  {
    id: 'science-fair',
    title: 'Science and art fair',
    kind: 'cultural',
    dayOffset: 0,
    time: '13:45',
    location: 'Main hall',
    description:
      'Every grade shows a project. Come in through the main gate, and vote for your favorite before you leave.',
    attendeeCount: 18,
  },
  {
    id: 'football-final',
    title: 'Football final: 4 A against 4 B',
    kind: 'sports',
    dayOffset: 3,
    time: '16:30',
    location: 'Sports field',
    description: 'Bring a hat and a water bottle. Players stay at school after class.',
    isOpenToEveryone: false,
    allowedGroupIds: ['group-4a', 'group-4b'],
  },
  {
    id: 'graduation-meeting',
    title: 'Graduation planning meeting',
    kind: 'other',
    dayOffset: 8,
    time: '18:00',
    location: 'Library',
    description: '',
    isOpenToEveryone: false,
    allowedGroupIds: ['group-6a', 'group-6b'],
    allowedUserIds: ['admin'],
  },
  {
    id: 'picnic',
    title: 'Family picnic',
    kind: 'social',
    dayOffset: 12,
    time: '11:00',
    location: 'Riverside Park',
    description: 'Bring a blanket and a dish to share.',
    cancelReason: 'The park is closed for repairs',
  },
  {
    id: 'breakfast',
    title: 'Breakfast with the teachers',
    kind: 'social',
    dayOffset: -9,
    time: '08:15',
    location: 'Cafeteria',
    description: 'Meet this year’s teachers over coffee.',
    attendeeCount: 32,
  },
];

export function seedEvents(context: SeedContext): void {
  const masters = context.list(usersCollection).filter(({ id, role }) => role === 'master' && id.startsWith('adult-'));

  for (const { dayOffset, attendeeCount = 0, ...fields } of EVENT_PLANS) {
    const date = addDays(context.schoolDay, dayOffset);
    context.set(eventsCollection, {
      date,
      isOpenToEveryone: true,
      allowedGroupIds: [],
      allowedUserIds: [],
      cancelReason: null,
      ...fields,
    });

    const startsAt = getTimestamp(date, fields.time, context.school.timeZone);
    masters.slice(0, attendeeCount).forEach(({ id: userId }, index) =>
      context.set(eventAttendancesCollection, {
        id: getEventAttendanceId(fields.id, userId),
        eventId: fields.id,
        userId,
        studentId: null,
        at: startsAt - index * MINUTE_MS,
      }),
    );
  }
}
