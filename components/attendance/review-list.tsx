import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { useJustificationsToReview } from '@/hooks/attendance/use-justifications-to-review';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { AttendanceNoticeRow } from './attendance-notice-row';

export function ReviewList(): ReactNode {
  const { t } = useTranslation();
  const students = useGateCollection('students');
  const outcomes = useJustificationsToReview();
  return (
    <LoadableView loadable={outcomes}>
      {(items) => (
        <List
          items={items}
          getKey={({ id }) => id}
          renderItem={(outcome) => (
            <AttendanceNoticeRow
              notice={outcome}
              status={outcome.status}
              photoUrl={students.get(outcome.studentId)?.photoUrl ?? null}
            />
          )}
          emptyState={
            <EmptyState
              icon="checkmark-done"
              title={t('attendance.review.empty.title')}
              message={t('attendance.review.empty.message')}
            />
          }
        />
      )}
    </LoadableView>
  );
}
