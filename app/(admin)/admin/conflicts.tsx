import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConflictCard } from '@/components/gate/conflicts/conflict-card';
import { ResolveConflictSheet } from '@/components/gate/conflicts/resolve-conflict-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { type Conflict, conflictSchema } from '@/domain/gate/conflict';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { useConflicts } from '@/hooks/gate/use-open-conflicts';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { combineLoadables } from '@/utils/loadable';

export default function ConflictsScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Conflict['status']>('open');
  const [selectedConflict, setSelectedConflict] = useState<Conflict | null>(null);
  const { documents, loadNextPage } = useConflicts(status);
  const loadable = combineLoadables(documents, useDirectoryStatus());
  const options = conflictSchema.shape.status.options.map((value) => ({
    value,
    label: t(`conflicts.statuses.${value}`),
  }));
  useMarkSubjectRead('conflict');

  const introduction = (
    <Text variant="caption" color="secondary">
      {t('conflicts.intro')}
    </Text>
  );

  return (
    <Screen title={t('conflicts.title')} isScrollable={false}>
      <SegmentedControl label={t('conflicts.filter')} options={options} value={status} onChange={setStatus} />
      <LoadableView loadable={loadable}>
        {([conflicts]) => (
          <List
            header={status === 'open' && conflicts.length > 0 ? introduction : undefined}
            items={conflicts}
            getKey={({ id }) => id}
            renderItem={(conflict) => (
              <ConflictCard conflict={conflict} onResolve={() => setSelectedConflict(conflict)} />
            )}
            onEndReached={loadNextPage}
            emptyState={
              <EmptyState
                icon="shield-checkmark-outline"
                title={t(`conflicts.empty.${status}.title`)}
                message={t(`conflicts.empty.${status}.message`)}
              />
            }
          />
        )}
      </LoadableView>
      {selectedConflict && (
        <ResolveConflictSheet conflict={selectedConflict} onClose={() => setSelectedConflict(null)} />
      )}
    </Screen>
  );
}
