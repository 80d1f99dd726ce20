import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncementForm } from '@/components/announcements/announcement-form';
import { RecordScreen } from '@/components/school/record-screen';
import { announcementsCollection } from '@/domain/announcements/announcement';
import { useParamDocument } from '@/hooks/school-life/use-id-param';

export default function EditAnnouncementScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t('announcements.edit')} loadable={useParamDocument(announcementsCollection)}>
      {(announcement) => <AnnouncementForm announcement={announcement} />}
    </RecordScreen>
  );
}
