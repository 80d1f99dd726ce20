import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PersonAccessSection,
  PersonCredentialSection,
  PersonDetailsSection,
} from '@/components/people/person-sections';
import { PROFILE_PHOTO_SIZE, ProfileCard, SectionGrid } from '@/components/school/profile-layout';
import { RecordScreen } from '@/components/school/record-screen';
import { Button } from '@/components/ui/button';
import { StatusChip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import type { User } from '@/domain/account/user';
import { formatCredentialId } from '@/domain/codes/code';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { usePerson } from '@/hooks/people/use-person';
import { usePersonStatus } from '@/hooks/people/use-person-status';
import { joinDetails } from '@/utils/format';

function PersonProfileScreen({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { status, label, tone } = usePersonStatus(user);
  const hasAccess = status === 'active' || status === 'notRegistered';
  const isRelativeWithoutApp = status === 'notRegistered' && user.familyId !== null;
  const editButton = (
    <Button
      icon="create-outline"
      label={t('people.edit')}
      onPress={() => router.push(`/admin/people/${user.id}/edit`)}
    />
  );

  return (
    <Screen title={t('people.title')} footer={editButton}>
      <ProfileCard
        leading={<Photo name={user.name} url={user.photoUrl} size={PROFILE_PHOTO_SIZE} />}
        category={t(`common.roles.${user.role}`)}
        name={user.name}
        summary={joinDetails(
          user.relationship && t(`common.relationships.${user.relationship}`),
          t('school.recordId', { id: formatCredentialId(user.credentialId) }),
        )}
        chip={<StatusChip label={label} tone={tone} />}
      />
      {!hasAccess && <Notice tone={tone} message={t(`people.statusNotices.${status}`)} />}
      {status === 'restricted' && (
        <Row
          icon="ban-outline"
          title={t('home.menu.restrictions')}
          onPress={() => router.push('/admin/restrictions')}
        />
      )}
      {isRelativeWithoutApp && !(user.photoUrl && user.nfcTagId) && (
        <Notice tone="muted" message={t('people.noAppNeeded')} />
      )}
      <SectionGrid>
        <PersonDetailsSection user={user} />
        {hasAccess && <PersonCredentialSection user={user} />}
        <PersonAccessSection user={user} />
      </SectionGrid>
    </Screen>
  );
}

export default function PersonScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  useMarkSubjectRead('person', id);
  return (
    <RecordScreen title={t('people.title')} loadable={usePerson(id)}>
      {(user) => <PersonProfileScreen user={user} />}
    </RecordScreen>
  );
}
