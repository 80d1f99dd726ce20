import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import type { Collection, QuerySpec } from '@/domain/database/collection';
import { createPageQuery, type LogRow } from '@/domain/logs/log-filter';
import { useIsOnline } from '@/hooks/data/use-is-online';
import type { PagedQuery } from '@/hooks/data/use-paged-query';
import { createReadyLoadable, type Loadable } from '@/utils/loadable';

const PAGE_SIZE = 50;

interface Pages<T> {
  spec: QuerySpec<T>;
  /** Null after a failed read. */
  rows: T[] | null;
  hasNextPage: boolean;
}

/** Reads an append-only log by cursor, from the start each time the screen is focused. `spec` must be memoized. */
export function useLogPages<T extends LogRow>(collection: Collection<T>, spec: QuerySpec<T>): PagedQuery<T> {
  const { database } = useServices();
  const schoolId = useAccount().school.id;
  const isOnline = useIsOnline();
  const [latestPages, setLatestPages] = useState<Pages<T> | null>(null);
  const pendingRead = useRef<Promise<T[] | null> | null>(null);

  const loadPage = useCallback(
    async (previousRows: T[]) => {
      const read = database
        .fetchQuery(collection, schoolId, createPageQuery(spec, previousRows, PAGE_SIZE))
        .catch(() => null);
      pendingRead.current = read;
      const page = await read;
      if (pendingRead.current !== read) return;
      pendingRead.current = null;
      setLatestPages({ spec, rows: page && [...previousRows, ...page], hasNextPage: page?.length === PAGE_SIZE });
    },
    [collection, database, schoolId, spec],
  );

  useFocusEffect(useCallback(() => void loadPage([]), [loadPage]));

  const pages = latestPages?.spec === spec ? latestPages : null;

  function getDocuments(): Loadable<T[]> {
    if (!pages) return { status: 'loading' };
    return pages.rows
      ? createReadyLoadable(pages.rows)
      : { status: isOnline ? 'error' : 'offline', retry: () => loadPage([]) };
  }

  return {
    documents: getDocuments(),
    loadNextPage() {
      if (pages?.rows && pages.hasNextPage && !pendingRead.current) void loadPage(pages.rows);
    },
  };
}
