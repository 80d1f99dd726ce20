import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import type { User } from '@/domain/account/user';
import { IntroCard } from './intro-card';
import { PhotoSheet } from './photo-sheet';

/** What the master sees of a pending relative, who can add their photo here whatever the school's policy. */
export function PendingAccountCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const hasPhoto = user.photoUrl !== null;

  return (
    <IntroCard
      icon="hourglass-outline"
      title={t('account.status.pending.title')}
      message={t(hasPhoto ? 'account.status.pending.message' : 'account.status.pending.addPhoto')}
    >
      <Row
        leading={<Photo name={user.name} url={user.photoUrl} size={64} />}
        title={user.name}
        subtitle={t(`common.relationships.${user.relationship ?? 'other'}`)}
      />
      {!hasPhoto && (
        <Button icon="camera-outline" label={t('account.photo.add')} onPress={() => setIsAddingPhoto(true)} />
      )}
      {isAddingPhoto && <PhotoSheet subjectType="user" subject={user} onClose={() => setIsAddingPhoto(false)} />}
    </IntroCard>
  );
}
