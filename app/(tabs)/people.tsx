import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonRow } from '@/components/people/person-row';
import { FilterButton, getFilterLabel, ListSummary } from '@/components/school/list-controls';
import { RecordList } from '@/components/school/record-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Tile, TileGrid } from '@/components/ui/tile';
import { layout } from '@/constants/layout';
import { PERSON_FILTERS } from '@/domain/people/person-filter';
import { usePeopleSearch } from '@/hooks/people/use-people-search';
import { joinDetails } from '@/utils/format';

const MIN_SHORTCUT_WIDTH = 92;

export default function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const [filterValue, setFilterValue] = useState('everyone');
  const search = usePeopleSearch(filterValue);
  const filter = {
    options: PERSON_FILTERS.map((value) => ({ value, label: t(`people.filters.${value}`) })),
    value: filterValue,
    onChange: setFilterValue,
  };
  const isUnfiltered = filterValue === 'everyone' && search.query === '';

  const shortcuts = (
    <TileGrid minTileWidth={MIN_SHORTCUT_WIDTH}>
      <Tile icon="school-outline" label={t('home.menu.students')} onPress={() => router.push('/admin/students')} />
      <Tile icon="people-outline" label={t('home.menu.families')} onPress={() => router.push('/admin/families')} />
      <Tile icon="print-outline" label={t('printing.letters.tab')} onPress={() => router.push('/admin/print')} />
    </TileGrid>
  );
  const header = (
    <View style={layout.tightStack}>
      {isUnfiltered && shortcuts}
      <ListSummary label={joinDetails(getFilterLabel(filter), String(search.matches.length))} />
    </View>
  );
  const addButton = <Button icon="add" label={t('people.add')} onPress={() => router.push('/admin/people/new')} />;

  return (
    <Screen isTab title={t('home.tabs.people')} isScrollable={false} footer={addButton}>
      <RecordList
        search={search}
        searchLabel={t('people.search')}
        searchAction={<FilterButton {...filter} />}
        header={header}
        renderRecord={(user) => <PersonRow user={user} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            {...t('people.empty', { returnObjects: true })}
            action={
              <Button variant="secondary" label={t('people.showAll')} onPress={() => setFilterValue('everyone')} />
            }
          />
        }
      />
    </Screen>
  );
}
