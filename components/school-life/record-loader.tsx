import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack } from '@/components/ui/header';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { getLoadedData, type Loadable } from '@/utils/loadable';

interface RecordLoaderProps<T> {
  title: string;
  record: Loadable<T | null>;
  missingMessage?: string;
  /** Renders the whole screen. */
  children(record: T): ReactNode;
}

/** Renders a screen with the loading, failed or missing state until `record` exists. */
export function RecordLoader<T>({ title, record, missingMessage, children }: RecordLoaderProps<T>): ReactNode {
  const { t } = useTranslation();
  const data = getLoadedData(record);
  if (data !== null) return children(data);

  return (
    <Screen title={title}>
      <LoadableView loadable={record}>
        {() => (
          <EmptyState
            icon="file-tray-outline"
            title={t('schoolLife.missing')}
            message={missingMessage ?? t('reasons.notFound')}
            action={<Button variant="secondary" label={t('schoolLife.goBack')} onPress={navigateBack} />}
          />
        )}
      </LoadableView>
    </Screen>
  );
}
