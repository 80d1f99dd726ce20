import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RestrictionRow } from '@/components/restrictions/restriction-row';
import { RestrictionSheet } from '@/components/restrictions/restriction-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { NoMatches } from '@/components/ui/no-matches';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/text-field';
import { listRestrictions, type RestrictionListItem } from '@/domain/restrictions/restriction-list';
import { useDirectoryStatus, useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSearch } from '@/hooks/ui/use-search';

function getSearchText(item: RestrictionListItem): string {
  return [item, ...item.students].map(({ name }) => name).join(' ');
}

export default function RestrictionsScreen(): ReactNode {
  const { t } = useTranslation();
  const directoryStatus = useDirectoryStatus();
  const pickupRestrictions = useGateCollection('pickupRestrictions');
  const students = useGateCollection('students');
  const items = useMemo(() => listRestrictions({ pickupRestrictions, students }), [pickupRestrictions, students]);
  const [query, setQuery] = useState('');
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const matches = useSearch(items, getSearchText, query);
  const openItem = items.find(({ id }) => id === openItemId);

  const emptyState = (
    <EmptyState
      icon="hand-left-outline"
      title={t('restrictions.empty.title')}
      message={t('restrictions.empty.message')}
    />
  );

  return (
    <Screen
      title={t('restrictions.title')}
      isScrollable={false}
      footer={
        <Button icon="add" label={t('restrictions.add')} onPress={() => router.push('/admin/restrictions/new')} />
      }
    >
      {items.length > 0 && <SearchField label={t('restrictions.search')} value={query} onChange={setQuery} />}
      <LoadableView loadable={directoryStatus}>
        {() => (
          <List
            header={<Notice tone="muted" icon="eye-off-outline" message={t('restrictions.privacy')} />}
            items={matches}
            getKey={({ id }) => id}
            renderItem={(item) => <RestrictionRow item={item} onPress={() => setOpenItemId(item.id)} />}
            emptyState={items.length > 0 ? <NoMatches /> : emptyState}
          />
        )}
      </LoadableView>
      {openItem && <RestrictionSheet item={openItem} onClose={() => setOpenItemId(null)} />}
    </Screen>
  );
}
