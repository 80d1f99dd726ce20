import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Upload } from '@/hooks/media/use-upload';
import { RefusalNotice } from './notice';
import { ProgressBar } from './progress-bar';

/** Shows the progress during an upload, and `refusal` otherwise. */
export function UploadStatus({ progress, refusal }: Pick<Upload, 'progress' | 'refusal'>): ReactNode {
  const { t } = useTranslation();
  if (progress === null) return <RefusalNotice refusal={refusal} />;
  return <ProgressBar label={t('common.uploading')} fraction={progress} />;
}
