import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import type { Loadable } from '@/utils/loadable';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Notice } from './notice';
import { Skeleton } from './skeleton';

interface LoadableViewProps<T> {
  loadable: Loadable<T>;
  skeletonRowCount?: number;
  /** For one field or row among other content: a failure is then a notice instead of a full-size state. */
  isInline?: boolean;
  children(data: T): ReactNode;
}

/** Renders the loading, offline and error states, or `children` with the data. */
export function LoadableView<T>({ loadable, skeletonRowCount, isInline, children }: LoadableViewProps<T>): ReactNode {
  const { t } = useTranslation();
  if (loadable.status === 'ready') return children(loadable.data);
  if (loadable.status === 'loading') return <Skeleton rowCount={skeletonRowCount} />;

  const icon = loadable.status === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline';
  const title = t(`common.load.${loadable.status}.title`);
  const retryButton = (
    <Button
      isCompact={isInline}
      variant="secondary"
      icon="refresh"
      label={t('common.tryAgain')}
      onPress={loadable.retry}
    />
  );
  if (isInline) {
    return (
      <View style={layout.tightStack}>
        <Notice tone="warning" icon={icon} message={title} />
        {retryButton}
      </View>
    );
  }

  // A screen whose content is a list has no scroll view of its own, and large text can overflow it.
  return (
    <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} contentContainerStyle={styles.failure}>
      <EmptyState
        icon={icon}
        title={title}
        message={t(`common.load.${loadable.status}.message`)}
        action={retryButton}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ failure: { flexGrow: 1 } });
