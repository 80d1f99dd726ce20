import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefusalNotice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { Upload } from '@/hooks/media/use-upload';

/** Shows the progress during an upload, and `refusal` otherwise. */
export function UploadStatus({ progress, refusal }: Pick<Upload, 'progress' | 'refusal'>): ReactNode {
  const { t } = useTranslation();
  if (progress === null) return <RefusalNotice refusal={refusal} />;
  return <ProgressBar label={t('documents.file.uploading')} fraction={progress} />;
}
