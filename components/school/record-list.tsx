import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { NoMatches } from '@/components/ui/no-matches';
import { SearchField } from '@/components/ui/text-field';
import { layout } from '@/constants/layout';
import type { StoredDocument } from '@/domain/database/collection';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import type { RecordSearch } from '@/hooks/school/use-record-search';

interface RecordListProps<T> {
  search: RecordSearch<T>;
  searchLabel: string;
  /** An `IconButton` beside the search field. */
  searchAction?: ReactNode;
  /** Stays between the search field and the list. */
  toolbar?: ReactNode;
  /** Scrolls with the list, and is hidden when the list is empty. */
  header?: ReactElement;
  renderRecord(record: T): ReactNode;
  emptyState: ReactNode;
}

/** A searchable list of gate directory records. Use it in a `Screen` with `isScrollable={false}`. */
export function RecordList<T extends StoredDocument>({
  search: { query, setQuery, matches },
  searchLabel,
  searchAction,
  toolbar,
  header,
  renderRecord,
  emptyState,
}: RecordListProps<T>): ReactNode {
  // `searchAction` can be the filter that made the list empty.
  const hasSearch = matches.length > 0 || query !== '' || searchAction !== undefined;
  return (
    <LoadableView loadable={useDirectoryStatus()} skeletonRowCount={6}>
      {() => (
        <>
          {hasSearch && (
            <View style={layout.row}>
              <View style={layout.fill}>
                <SearchField label={searchLabel} value={query} onChange={setQuery} />
              </View>
              {searchAction}
            </View>
          )}
          {toolbar}
          <List
            items={matches}
            getKey={({ id }) => id}
            header={matches.length > 0 ? header : undefined}
            renderItem={renderRecord}
            emptyState={query.trim() ? <NoMatches /> : emptyState}
          />
        </>
      )}
    </LoadableView>
  );
}
