import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack } from '@/components/ui/header';

export function DocumentUnavailable(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="document-outline"
      title={t('documents.unavailable.title')}
      message={t('documents.unavailable.message')}
      action={<Button variant="secondary" label={t('school.goBack')} onPress={navigateBack} />}
    />
  );
}
