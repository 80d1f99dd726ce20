import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Photo } from '@/components/ui/photo';
import type { Tone } from '@/constants/theme';
import type { NoticeStatus, NoticeSummary } from '@/domain/attendance/attendance-notice';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';

export const NOTICE_STATUS_TONES: Record<NoticeStatus, Tone> = {
  pending: 'warning',
  justified: 'link',
  accepted: 'success',
  rejected: 'danger',
};

interface AttendanceNoticeRowProps {
  notice: NoticeSummary;
  status: NoticeStatus;
  photoUrl: string | null;
}

export function AttendanceNoticeRow({ notice, status, photoUrl }: AttendanceNoticeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const statusLabel = t(`attendance.statuses.${status}`);
  return (
    <ChipRow
      title={notice.studentName}
      subtitle={joinDetails(t(`attendance.kinds.${notice.kind}`), formatDay(notice.date))}
      leading={<Photo name={notice.studentName} url={photoUrl} />}
      chip={<StatusChip label={statusLabel} tone={NOTICE_STATUS_TONES[status]} />}
      chipLabel={statusLabel}
      onPress={() => router.navigate(`/attendance/${notice.id}`)}
    />
  );
}
