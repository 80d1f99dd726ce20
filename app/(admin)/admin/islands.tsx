import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorTile, findUnusedColor } from '@/components/school/color-field';
import type { Draft } from '@/components/school/form-sheet';
import { IslandSheet } from '@/components/school/island-sheet';
import { RecordList } from '@/components/school/record-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { type Island, MAX_ISLAND_COUNT } from '@/domain/school/island';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { getRecordName, useRecordSearch } from '@/hooks/school/use-record-search';
import { useSortedByName } from '@/hooks/school/use-school-records';

export default function IslandsScreen(): ReactNode {
  const { t } = useTranslation();
  const islands = useSortedByName(useGateCollection('islands'));
  const queuedEntries = [...useGateCollection('carouselEntries').values()].filter(({ status }) => status === 'queued');
  const search = useRecordSearch(islands, getRecordName);
  const [draft, setDraft] = useState<Draft<Island> | null>(null);

  const footer =
    islands.length < MAX_ISLAND_COUNT ? (
      <Button
        icon="add"
        label={t('school.islands.add')}
        onPress={() => setDraft({ id: null, name: '', colorHex: findUnusedColor(islands) })}
      />
    ) : (
      <Notice tone="muted" message={t('reasons.islandLimitReached', { limit: MAX_ISLAND_COUNT })} />
    );

  return (
    <Screen title={t('home.menu.islands')} isScrollable={false} footer={footer}>
      <RecordList
        search={search}
        searchLabel={t('school.islands.search')}
        renderRecord={(island) => (
          <Row
            leading={<ColorTile icon="car" colorHex={island.colorHex} />}
            title={t('common.islandName', { name: island.name })}
            subtitle={t('school.islands.queue', {
              count: queuedEntries.filter(({ islandId }) => islandId === island.id).length,
            })}
            onPress={() => setDraft(island)}
          />
        )}
        emptyState={<EmptyState icon="car-outline" {...t('school.islands.empty', { returnObjects: true })} />}
      />
      {draft && <IslandSheet island={draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}
