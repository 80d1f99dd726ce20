import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncementForm } from '@/components/announcements/announcement-form';
import { RecordLoader } from '@/components/school-life/record-loader';
import { announcementsCollection } from '@/domain/announcements/announcement';
import { useParamDocument } from '@/hooks/school-life/use-id-param';

export default function EditAnnouncementScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordLoader title={t('announcements.edit')} record={useParamDocument(announcementsCollection)}>
      {(announcement) => <AnnouncementForm announcement={announcement} />}
    </RecordLoader>
  );
}
