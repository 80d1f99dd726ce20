import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function MasterOnlyScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('records.masterOnly.title')}
        message={t('records.masterOnly.message')}
      />
    </Screen>
  );
}
