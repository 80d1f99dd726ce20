import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilePreview } from '@/components/documents/files/file-preview';
import type { Justification } from '@/domain/attendance/attendance-notice';
import { useMediaUri } from '@/hooks/media/use-media-uri';
import { useFormatters } from '@/hooks/time/use-formatters';

export function JustificationCard({ justification }: { justification: Justification }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const localUri = useMediaUri(justification.url);
  return (
    <FilePreview
      title={t('attendance.justification.label')}
      subtitle={t('attendance.justification.sentAt', { date: formatDateTime(justification.sentAt) })}
      mime={justification.mime}
      localUri={localUri}
    />
  );
}
