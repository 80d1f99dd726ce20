import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account-context';
import { getValidationProgress } from '@/domain/exit-validations/exit-validation';
import type { GateRecords } from '@/domain/gate/gate-records';
import { listNotCollected } from '@/domain/student-log/not-collected';
import { MINUTE_MS } from '@/domain/time/duration';
import { getSchoolDay } from '@/domain/time/school-time';
import { useOpenDeletionRequests } from '@/hooks/account/use-open-deletion-requests';
import { useJustificationsToReview } from '@/hooks/attendance/use-justifications-to-review';
import { useOpenConflicts } from '@/hooks/gate/use-open-conflicts';
import { useFormatters } from '@/hooks/time/use-formatters';
import { useNow } from '@/hooks/time/use-now';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { joinDetails } from '@/utils/format';
import { combineLoadables, getLoadedData, type Loadable } from '@/utils/loadable';

export interface AttentionItem {
  name: 'conflicts' | 'notCollected' | 'validations' | 'justifications' | 'deletionRequests' | 'withoutFamily';
  count: number;
  /** Describes the most urgent record. */
  detail: string;
  href: string;
}

interface AttentionItems {
  /** Most urgent first. */
  items: AttentionItem[];
  /** The state of the lists that the gate directory lacks. `items` is complete only when this is ready. */
  queries: Loadable<unknown>;
}

function summarizeRecords<T>(
  name: AttentionItem['name'],
  records: readonly T[] | null,
  describeRecord: (record: T) => Pick<AttentionItem, 'detail' | 'href'>,
): AttentionItem[] {
  return records?.[0] ? [{ name, count: records.length, ...describeRecord(records[0]) }] : [];
}

export function useAttentionItems(records: GateRecords): AttentionItems {
  const { t } = useTranslation();
  const { school } = useAccount();
  const { formatDay, formatDateTime, formatTime } = useFormatters();
  const now = useNow(MINUTE_MS);
  const schoolDay = useSchoolDay();
  const conflicts = useOpenConflicts();
  const justifications = useJustificationsToReview();
  const deletionRequests = useOpenDeletionRequests();

  const getStudentName = (studentId: string): string | undefined => records.students.get(studentId)?.name;
  const validations = [...records.exitValidations.values()]
    .filter(
      (validation) => validation.schoolDay === schoolDay && getValidationProgress(validation, now) === 'unanswered',
    )
    .sort((first, second) => first.requestedAt - second.requestedAt);
  const studentsWithoutFamily = [...records.students.values()].filter(
    ({ status, familyId }) => status === 'enrolled' && familyId === null,
  );

  const items = [
    ...summarizeRecords('conflicts', getLoadedData(conflicts), ({ studentId, at }) => ({
      detail: joinDetails(getStudentName(studentId), formatDateTime(at)),
      href: '/admin/conflicts',
    })),
    ...summarizeRecords('notCollected', listNotCollected(records, school, now), ({ student, lateMinuteCount }) => ({
      detail: joinDetails(student.name, t('dashboard.minutesLate', { minutes: lateMinuteCount })),
      href: '/student-log?filter=notCollected',
    })),
    ...summarizeRecords('validations', validations, ({ id, studentId, requestedAt }) => ({
      detail: joinDetails(getStudentName(studentId), t('dashboard.askedAt', { time: formatTime(requestedAt) })),
      href: `/exit-validations/${id}`,
    })),
    ...summarizeRecords('justifications', getLoadedData(justifications), ({ date }) => ({
      detail: t('dashboard.oldest', { day: formatDay(date) }),
      href: '/attendance-notices',
    })),
    ...summarizeRecords('deletionRequests', getLoadedData(deletionRequests), ({ requestedAt }) => ({
      detail: t('dashboard.oldest', { day: formatDay(getSchoolDay(requestedAt, school.timeZone)) }),
      href: '/admin/deletion-requests',
    })),
    ...summarizeRecords('withoutFamily', studentsWithoutFamily, ({ id, name }) => ({
      detail: t('dashboard.noCollector', { name }),
      href: `/admin/students/${id}`,
    })),
  ];
  return { items, queries: combineLoadables(conflicts, justifications, deletionRequests) };
}
