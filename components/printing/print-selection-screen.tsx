import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterButton, getFilterLabel, type ListFilter, ListSummary } from '@/components/school/list-controls';
import { RecordList } from '@/components/school/record-list';
import { Button, TextButton } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/choice-rows';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { User } from '@/domain/account/user';
import { useRecordSearch } from '@/hooks/school/use-record-search';
import { toggleItem } from '@/utils/selection';
import type { PrintKind } from './print-sheets';

const PRINT_KINDS: readonly PrintKind[] = ['letters', 'cards'];

interface PrintSelectionScreenProps<T> {
  kind: PrintKind;
  onKindChange(kind: PrintKind): void;
  filter: ListFilter;
  people: readonly T[];
  getSearchText(person: T): string;
  getSummary(person: T): string;
  /** Shown above the list. */
  note?: string;
  maxCount?: number;
  renderSheet(selection: readonly T[], closeSheet: () => void): ReactNode;
}

/** Prints for the people who are listed and checked. Everyone starts checked. */
export function PrintSelectionScreen<T extends Pick<User, 'id' | 'name' | 'photoUrl'>>({
  kind,
  onKindChange,
  filter,
  people,
  getSearchText,
  getSummary,
  note,
  maxCount = Infinity,
  renderSheet,
}: PrintSelectionScreenProps<T>): ReactNode {
  const { t } = useTranslation();
  const search = useRecordSearch(people, getSearchText);
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const [printedSelection, setPrintedSelection] = useState<T[] | null>(null);
  const uncheckedIdSet = new Set(uncheckedIds);
  const selection = search.matches.filter(({ id }) => !uncheckedIdSet.has(id));
  const isAllChecked = selection.length === search.matches.length;
  const isOverLimit = selection.length > maxCount;

  const footer = search.matches.length > 0 && (
    <>
      {isOverLimit && <Notice tone="warning" message={t('printing.overLimit', { limit: maxCount })} />}
      <Button
        icon="print-outline"
        label={t(`printing.${kind}.print`, { count: selection.length })}
        isDisabled={selection.length === 0 || isOverLimit}
        onPress={() => setPrintedSelection(selection)}
      />
    </>
  );
  const toolbar = (
    <ListSummary label={getFilterLabel(filter) ?? ''}>
      {search.matches.length > 0 && (
        <TextButton
          label={t(isAllChecked ? 'school.selectNone' : 'school.selectAll')}
          onPress={() => setUncheckedIds(isAllChecked ? people.map(({ id }) => id) : [])}
        />
      )}
    </ListSummary>
  );

  return (
    <Screen title={t('home.menu.print')} isScrollable={false} footer={footer}>
      <SegmentedControl
        label={t('home.menu.print')}
        options={PRINT_KINDS.map((value) => ({ value, label: t(`printing.${value}.tab`) }))}
        value={kind}
        onChange={onKindChange}
      />
      <RecordList
        search={search}
        searchLabel={t('school.searchByName')}
        searchAction={<FilterButton {...filter} />}
        toolbar={toolbar}
        header={note === undefined ? undefined : <Notice tone="muted" message={note} />}
        renderRecord={(person) => (
          <CheckboxRow
            leading={<Photo name={person.name} url={person.photoUrl} />}
            title={person.name}
            subtitle={getSummary(person)}
            isChecked={!uncheckedIdSet.has(person.id)}
            onChange={() => setUncheckedIds(toggleItem(uncheckedIds, person.id))}
          />
        )}
        emptyState={<EmptyState icon="print-outline" {...t(`printing.${kind}.empty`, { returnObjects: true })} />}
      />
      {printedSelection && renderSheet(printedSelection, () => setPrintedSelection(null))}
    </Screen>
  );
}
