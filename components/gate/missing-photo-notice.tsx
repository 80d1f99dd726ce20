import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useMediaUri } from '@/hooks/media/use-media-uri';

/** Tells staff to check an ID when there is no photo to compare. */
export function MissingPhotoNotice({ photoUrl }: { photoUrl: string | null }): ReactNode {
  const { t } = useTranslation();
  const hasDownloadFailed = 'retry' in useMediaUri(photoUrl);
  if (photoUrl === null) return <Notice tone="warning" message={t('gate.card.noPhoto')} />;
  return hasDownloadFailed && <Notice tone="warning" message={t('gate.card.photoUnavailable')} />;
}
