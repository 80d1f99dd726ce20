import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack } from '@/components/ui/header';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { getLoadedData, type Loadable } from '@/utils/loadable';

interface RecordScreenProps<T> {
  title: string;
  loadable: Loadable<T | null>;
  missingMessage?: string;
  /** Returns the whole `Screen`. */
  children(record: T): ReactNode;
}

/** Renders the screen of one record, or its loading, failed or missing state. */
export function RecordScreen<T>({ title, loadable, missingMessage, children }: RecordScreenProps<T>): ReactNode {
  const { t } = useTranslation();
  const record = getLoadedData(loadable);
  if (record !== null) return children(record);

  return (
    <Screen title={title}>
      <LoadableView loadable={loadable}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            title={t('school.notFound')}
            message={missingMessage ?? t('reasons.notFound')}
            action={<Button variant="secondary" label={t('school.goBack')} onPress={navigateBack} />}
          />
        )}
      </LoadableView>
    </Screen>
  );
}
