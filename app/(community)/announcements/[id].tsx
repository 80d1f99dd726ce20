import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncementDetail } from '@/components/announcements/announcement-detail';
import { RecordScreen } from '@/components/school/record-screen';
import { announcementsCollection } from '@/domain/announcements/announcement';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { useIdParam, useParamDocument } from '@/hooks/school-life/use-id-param';

export default function AnnouncementScreen(): ReactNode {
  const { t } = useTranslation();
  const record = useParamDocument(announcementsCollection);
  useMarkSubjectRead('announcement', useIdParam() ?? '');

  return (
    <RecordScreen title={t('announcements.detailTitle')} loadable={record} missingMessage={t('announcements.missing')}>
      {(announcement) => <AnnouncementDetail announcement={announcement} />}
    </RecordScreen>
  );
}
