import { useState } from 'react';
import type { Collection, QuerySpec, StoredDocument } from '@/domain/database/collection';
import type { Loadable } from '@/utils/loadable';
import { useQuery } from './use-query';

const PAGE_SIZE = 40;

export interface PagedQuery<T> {
  documents: Loadable<T[]>;
  loadNextPage(): void;
}

/** A live query whose limit grows by one page at a time. */
export function usePagedQuery<T extends StoredDocument>(
  collection: Collection<T>,
  spec: Omit<QuerySpec<T>, 'limit'> | null,
): PagedQuery<T> {
  const specKey = JSON.stringify(spec);
  const [paging, setPaging] = useState<{ specKey: string; limit: number; previousDocuments: Loadable<T[]> } | null>(
    null,
  );
  const currentPaging = paging?.specKey === specKey ? paging : null;
  const limit = currentPaging?.limit ?? PAGE_SIZE;
  const documents = useQuery(collection, spec && { ...spec, limit });

  return {
    documents: documents.status === 'loading' && currentPaging ? currentPaging.previousDocuments : documents,
    loadNextPage() {
      if (documents.status === 'ready' && documents.data.length === limit)
        setPaging({ specKey, limit: limit + PAGE_SIZE, previousDocuments: documents });
    },
  };
}
