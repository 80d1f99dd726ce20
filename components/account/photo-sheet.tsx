import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { InputSheet } from '@/components/ui/input-sheet';
import { PhotoField } from '@/components/ui/photo-field';
import { UploadStatus } from '@/components/ui/upload-status';
import type { PhotoSubjectType } from '@/domain/account/photo-permission';
import type { User } from '@/domain/account/user';
import type { Student } from '@/domain/school/student';
import { usePhotoSave } from '@/hooks/account/use-photo-save';
import type { PickedFile } from '@/services/file-picker/file-picker';
import { showToast } from '@/stores/toast-store';

export interface PhotoSubjectProps {
  subjectType: PhotoSubjectType;
  subject: User | Student;
}

export function PhotoSheet({ subjectType, subject, onClose }: PhotoSubjectProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const photoSave = usePhotoSave(subjectType, subject.id);
  const [file, setFile] = useState<PickedFile | null>(null);

  async function submitPhoto(): Promise<void> {
    if (!file || !(await photoSave.savePhoto(file))) return;
    showToast(t('account.photo.saved'));
    onClose();
  }

  const footer = (
    <Button
      label={t(photoSave.refusal ? 'common.tryAgain' : 'account.photo.save')}
      isDisabled={file === null}
      isLoading={photoSave.isPending}
      onPress={submitPhoto}
    />
  );
  return (
    <InputSheet title={t('account.photo.title')} onClose={onClose} isDirty={file !== null} footer={footer}>
      <PhotoField
        label={subject.name}
        hint={t(subject.photoUrl ? 'account.photo.replaceHint' : 'account.photo.hint')}
        personName={subject.name}
        currentUrl={subject.photoUrl}
        value={file}
        onChange={setFile}
      />
      <UploadStatus progress={photoSave.progress} refusal={photoSave.refusal} />
    </InputSheet>
  );
}
