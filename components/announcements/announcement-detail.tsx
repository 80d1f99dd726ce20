import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmCommandButton } from '@/components/school/confirm-command';
import { HeroCard, HeroDetail } from '@/components/school-life/hero-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { navigateBack } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/contexts/account-context';
import type { Announcement } from '@/domain/announcements/announcement';
import { useFormatters } from '@/hooks/time/use-formatters';

function AdminActions({ announcement: { id, title } }: { announcement: Announcement }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Button
        icon="create-outline"
        label={t('announcements.edit')}
        onPress={() => router.navigate(`/admin/announcements/${id}`)}
      />
      <ConfirmCommandButton
        command="withdrawAnnouncement"
        input={{ announcementId: id }}
        text={t('announcements.withdraw', { returnObjects: true, title })}
        onAccepted={navigateBack}
      />
    </>
  );
}

export function AnnouncementDetail({ announcement }: { announcement: Announcement }): ReactNode {
  const { t } = useTranslation();
  const { user, school } = useAccount();
  const { formatDateTime } = useFormatters();
  const { title, body, publishedAt, editedAt } = announcement;

  return (
    <Screen
      title={t('announcements.detailTitle')}
      footer={user.role === 'admin' && <AdminActions announcement={announcement} />}
    >
      <HeroCard icon="megaphone-outline" caption={school.name}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <HeroDetail icon="time-outline" text={formatDateTime(publishedAt)} />
        {editedAt !== null && (
          <HeroDetail icon="create-outline" text={t('announcements.editedAt', { time: formatDateTime(editedAt) })} />
        )}
      </HeroCard>
      <Card>
        <Text selectable style={styles.body}>
          {body}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { fontSize: 16, lineHeight: 25 } });
