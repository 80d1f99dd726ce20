import { useState } from 'react';
import { useSearch } from '@/hooks/ui/use-search';

export interface RecordSearch<T> {
  query: string;
  setQuery(query: string): void;
  matches: T[];
}

/** Holds the query of a search field. `getText` must keep its identity between renders. */
export function useRecordSearch<T>(records: readonly T[], getText: (record: T) => string): RecordSearch<T> {
  const [query, setQuery] = useState('');
  return { query, setQuery, matches: useSearch(records, getText, query) };
}

export function getRecordName({ name }: { name: string }): string {
  return name;
}
