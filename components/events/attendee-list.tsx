import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { StatusChip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { NoMatches } from '@/components/ui/no-matches';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { StatRow } from '@/components/ui/stat-row';
import { SearchField } from '@/components/ui/text-field';
import { findById } from '@/domain/directory/directory';
import type { EventAttendance } from '@/domain/events/event-attendance';
import { getSubjectProfile, type Subject } from '@/domain/gate/subject';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSubjectDetails } from '@/hooks/gate/use-subject-details';
import { useFormatters } from '@/hooks/time/use-formatters';
import { useSearch } from '@/hooks/ui/use-search';

interface Attendee extends Pick<EventAttendance, 'id' | 'at'> {
  subject: Subject;
}

function getAttendeeName({ subject }: Attendee): string {
  return getSubjectProfile(subject).name;
}

function useAttendees(attendances: readonly EventAttendance[]): Attendee[] {
  const users = useGateCollection('users');
  const students = useGateCollection('students');

  return useMemo(
    () =>
      attendances.flatMap(({ id, at, userId, studentId }): Attendee[] => {
        const user = findById(users, userId);
        const student = findById(students, studentId);
        if (user) return [{ id, at, subject: { type: 'user', user } }];
        return student ? [{ id, at, subject: { type: 'student', student, boardingPass: null } }] : [];
      }),
    [attendances, users, students],
  );
}

function AttendeeRow({ attendee: { subject, at } }: { attendee: Attendee }): ReactNode {
  const { t } = useTranslation();
  const { name, photoUrl } = getSubjectProfile(subject);
  const getSubjectDetails = useSubjectDetails();
  const { formatTime } = useFormatters();

  return (
    <Row
      testID="attendee"
      leading={<Photo name={name} url={photoUrl} />}
      title={name || t('events.attendees.deletedAccount')}
      subtitle={getSubjectDetails(subject)}
      trailing={<StatusChip label={formatTime(at)} tone="success" />}
    />
  );
}

export function AttendeeList({ attendances }: { attendances: readonly EventAttendance[] }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useSearch(useAttendees(attendances), getAttendeeName, query);
  if (attendances.length === 0)
    return <EmptyState icon="people-outline" {...t('events.attendees.empty', { returnObjects: true })} />;

  const studentCount = attendances.filter(({ studentId }) => studentId !== null).length;
  return (
    <>
      <Card>
        <StatRow
          stats={[
            { label: t('events.attendees.title'), value: attendances.length, color: 'success' },
            { label: t('events.attendees.adults'), value: attendances.length - studentCount },
            { label: t('events.attendees.students'), value: studentCount },
          ]}
        />
      </Card>
      <SearchField label={t('common.search')} value={query} onChange={setQuery} />
      <List
        items={matches}
        getKey={({ id }) => id}
        renderItem={(attendee) => <AttendeeRow attendee={attendee} />}
        emptyState={<NoMatches />}
      />
    </>
  );
}
