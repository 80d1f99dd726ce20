import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useAccount } from '@/contexts/account-context';
import { canSetPhoto } from '@/domain/account/photo-permission';
import { PhotoSheet, type PhotoSubjectProps } from './photo-sheet';

/** Takes a first photo, or replaces one for an admin. Renders nothing when the account may do neither. */
export function TakePhotoButton({ subjectType, subject }: PhotoSubjectProps): ReactNode {
  const { t } = useTranslation();
  const { user, school } = useAccount();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {canSetPhoto(user, subject, school.policy) && (
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t(subject.photoUrl ? 'account.photo.replace' : 'account.photo.add')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <PhotoSheet subjectType={subjectType} subject={subject} onClose={() => setIsOpen(false)} />}
    </>
  );
}
