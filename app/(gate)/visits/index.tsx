import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { NoMatches } from '@/components/ui/no-matches';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/text-field';
import { VisitRow } from '@/components/visits/visit-row';
import type { Visit } from '@/domain/visits/visit';
import { useDirectoryStatus, useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSearch } from '@/hooks/ui/use-search';

function getSearchText({ name, organization, host }: Visit): string {
  return `${name} ${organization} ${host}`;
}

export default function VisitsScreen(): ReactNode {
  const { t } = useTranslation();
  const directoryStatus = useDirectoryStatus();
  const visitsById = useGateCollection('visits');
  const visits = useMemo(
    () => [...visitsById.values()].sort((first, second) => second.createdAt - first.createdAt),
    [visitsById],
  );
  const [query, setQuery] = useState('');
  const matches = useSearch(visits, getSearchText, query);
  const emptyState = (
    <EmptyState icon="id-card-outline" title={t('visits.empty.title')} message={t('visits.empty.message')} />
  );

  return (
    <Screen
      title={t('visits.title')}
      isScrollable={false}
      footer={<Button icon="person-add-outline" label={t('visits.add')} onPress={() => router.push('/visits/new')} />}
    >
      {visits.length > 0 && <SearchField label={t('visits.search')} value={query} onChange={setQuery} />}
      <LoadableView loadable={directoryStatus}>
        {() => (
          <List
            items={matches}
            getKey={({ id }) => id}
            renderItem={(visit) => <VisitRow visit={visit} />}
            emptyState={visits.length > 0 ? <NoMatches /> : emptyState}
          />
        )}
      </LoadableView>
    </Screen>
  );
}
