import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Loadable } from '@/utils/loadable';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Skeleton } from './skeleton';

interface LoadableViewProps<T> {
  loadable: Loadable<T>;
  skeletonRowCount?: number;
  children(data: T): ReactNode;
}

/** Renders the loading, offline and error states, or `children` with the data. */
export function LoadableView<T>({ loadable, skeletonRowCount, children }: LoadableViewProps<T>): ReactNode {
  const { t } = useTranslation();
  if (loadable.status === 'ready') return children(loadable.data);
  if (loadable.status === 'loading') return <Skeleton rowCount={skeletonRowCount} />;

  // A screen whose content is a list has no scroll view of its own, and large text can overflow it.
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.failure}>
      <EmptyState
        icon={loadable.status === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={t(`common.load.${loadable.status}.title`)}
        message={t(`common.load.${loadable.status}.message`)}
        action={<Button variant="secondary" icon="refresh" label={t('common.tryAgain')} onPress={loadable.retry} />}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ failure: { flexGrow: 1 } });
