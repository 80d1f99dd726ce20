import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefusalNotice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { PhotoSave } from '@/hooks/account/use-photo-save';

export function PhotoSaveStatus({ photoSave: { progress, refusal } }: { photoSave: PhotoSave }): ReactNode {
  const { t } = useTranslation();
  if (progress !== null) return <ProgressBar label={t('account.photo.uploading')} fraction={progress} />;
  return <RefusalNotice refusal={refusal} />;
}
