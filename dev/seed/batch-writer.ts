import { backend } from '@/dev/backend';
import { splitIntoBatches } from '@/domain/database/batches';
import { type DocumentStore, runTransaction } from '@/functions/src/database/document-store';

const BATCH_SIZE = 200;

export interface BatchWriter extends Pick<DocumentStore, 'set'> {
  flush(): Promise<void>;
}

/** Writes through the production store, so that every record passes its schema and reaches the gate directory. */
export function createBatchWriter(schoolId: string): BatchWriter {
  const writeByPath = new Map<string, (store: DocumentStore) => void>();
  return {
    set: (collection, document) =>
      void writeByPath.set(`${collection.name}/${document.id}`, (store) => store.set(collection, document)),
    async flush() {
      for (const batch of splitIntoBatches([...writeByPath.values()], BATCH_SIZE)) {
        await runTransaction(backend.firestore, schoolId, async (store) => batch.forEach((write) => write(store)));
      }
      writeByPath.clear();
    },
  };
}
