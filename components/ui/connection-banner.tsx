import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { Notice } from './notice';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  return !useIsOnline() && <Notice tone="warning" icon="cloud-offline-outline" message={t('common.offlineBanner')} />;
}
