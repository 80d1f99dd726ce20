import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncementRow } from '@/components/announcements/announcement-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/contexts/account-context';
import { useAnnouncements } from '@/hooks/announcements/use-announcements';

export default function AnnouncementsScreen(): ReactNode {
  const { t } = useTranslation();
  const { documents, loadNextPage } = useAnnouncements();
  const addButton = useAccount().user.role === 'admin' && (
    <Button icon="add" label={t('announcements.add')} onPress={() => router.navigate('/admin/announcements/new')} />
  );

  return (
    <Screen title={t('home.menu.announcements')} footer={addButton} isScrollable={false}>
      <LoadableView loadable={documents}>
        {(announcements) => (
          <List
            items={announcements}
            getKey={({ id }) => id}
            renderItem={(announcement) => <AnnouncementRow announcement={announcement} />}
            onEndReached={loadNextPage}
            emptyState={<EmptyState icon="megaphone-outline" {...t('announcements.empty', { returnObjects: true })} />}
          />
        )}
      </LoadableView>
    </Screen>
  );
}
