import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { getNoticeStatus } from '@/domain/attendance/attendance-notice';
import type { Student } from '@/domain/school/student';
import { useAttendanceNotices } from '@/hooks/attendance/use-attendance-notices';
import { AttendanceNoticeRow } from './attendance-notice-row';

export const ALL_STUDENTS = '';

interface AttendanceNoticeListProps {
  /** A student's id, or `ALL_STUDENTS`. */
  studentFilter: string;
  /** Supplies the photos. */
  students: ReadonlyMap<string, Student>;
}

export function AttendanceNoticeList({ studentFilter, students }: AttendanceNoticeListProps): ReactNode {
  const { t } = useTranslation();
  const { notices, loadNextPage } = useAttendanceNotices(studentFilter === ALL_STUDENTS ? null : studentFilter);
  return (
    <LoadableView loadable={notices}>
      {(items) => (
        <List
          items={items}
          getKey={({ notice }) => notice.id}
          renderItem={({ notice, outcome }) => (
            <AttendanceNoticeRow
              notice={notice}
              status={getNoticeStatus(notice, outcome)}
              photoUrl={students.get(notice.studentId)?.photoUrl ?? null}
            />
          )}
          onEndReached={loadNextPage}
          emptyState={
            <EmptyState
              icon="calendar-outline"
              title={t('attendance.empty.title')}
              message={t('attendance.empty.message')}
            />
          }
        />
      )}
    </LoadableView>
  );
}
