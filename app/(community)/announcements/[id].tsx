import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncementDetail } from '@/components/announcements/announcement-detail';
import { RecordLoader } from '@/components/school-life/record-loader';
import { announcementsCollection } from '@/domain/announcements/announcement';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { useIdParam, useParamDocument } from '@/hooks/school-life/use-id-param';

export default function AnnouncementScreen(): ReactNode {
  const { t } = useTranslation();
  const record = useParamDocument(announcementsCollection);
  useMarkSubjectRead('announcement', useIdParam() ?? '');

  return (
    <RecordLoader title={t('announcements.detailTitle')} record={record} missingMessage={t('announcements.missing')}>
      {(announcement) => <AnnouncementDetail announcement={announcement} />}
    </RecordLoader>
  );
}
