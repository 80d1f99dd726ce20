import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';

export function NoMatches(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon="search" title={t('common.noMatches.title')} message={t('common.noMatches.message')} />;
}
