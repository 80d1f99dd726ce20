import { z } from 'zod';
import type { Collection, StoredDocument } from '@/domain/database/collection';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { createPersistedValue } from '@/services/storage/persisted-value';

/** Keeps each shard under 1 MB up to about 90,000 documents of 700 bytes. */
const SHARD_COUNT = 64;

const checkpointSchema = z.object({ cursor: z.number(), syncedAt: z.number() });
export type Checkpoint = z.infer<typeof checkpointSchema>;

const storedCheckpointSchema = checkpointSchema.extend({ documentCount: z.number() });

export interface ReplicaStorage<T> {
  /** Returns null when nothing complete is stored. */
  load(): Promise<{ documents: T[]; checkpoint: Checkpoint } | null>;
  /** Writes the affected shards, and then `checkpoint`, so that an interrupted save only repeats reads. */
  save(changedDocuments: readonly T[], checkpoint: Checkpoint): Promise<void>;
}

function getShardIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;
  return hash % SHARD_COUNT;
}

export function createReplicaStorage<T extends StoredDocument>(
  storage: KeyValueStorage,
  keyPrefix: string,
  collection: Collection<T>,
): ReplicaStorage<T> {
  const shardKeyPrefix = `${keyPrefix}shard:`;
  const shardSchema = z.array(collection.schema);
  const persistedCheckpoint = createPersistedValue(storage, `${keyPrefix}checkpoint`, storedCheckpointSchema);
  const shardByKey = new Map<string, Map<string, T>>();
  const dirtyKeys = new Set<string>();
  let latestSave = Promise.resolve();

  function addToShard(document: T): string {
    const key = `${shardKeyPrefix}${getShardIndex(document.id)}`;
    shardByKey.set(key, (shardByKey.get(key) ?? new Map<string, T>()).set(document.id, document));
    return key;
  }

  async function writeChanges(changedDocuments: readonly T[], checkpoint: Checkpoint): Promise<void> {
    for (const document of changedDocuments) dirtyKeys.add(addToShard(document));
    // A key stays dirty when its write fails, so no later checkpoint skips its documents.
    await Promise.all(
      [...dirtyKeys].map((key) =>
        createPersistedValue(storage, key, shardSchema).save([...(shardByKey.get(key)?.values() ?? [])]),
      ),
    );
    dirtyKeys.clear();
    const documentCount = [...shardByKey.values()].reduce((count, shard) => count + shard.size, 0);
    await persistedCheckpoint.save({ ...checkpoint, documentCount });
  }

  return {
    async load() {
      const [checkpoint, keys] = await Promise.all([persistedCheckpoint.load(), storage.listKeys(shardKeyPrefix)]);
      const shards = await Promise.all(keys.map((key) => createPersistedValue(storage, key, shardSchema).load()));
      if (!checkpoint || !shards.every((shard) => shard !== null)) return null;

      const documents = shards.flat();
      // A save that overlaps a sign-out can leave a checkpoint without its shards. Its cursor would skip them permanently.
      if (documents.length < checkpoint.documentCount) return null;
      documents.forEach(addToShard);
      return { documents, checkpoint };
    },
    save(changedDocuments, checkpoint) {
      const save = latestSave.then(() => writeChanges(changedDocuments, checkpoint));
      latestSave = save.catch(() => undefined);
      return save;
    },
  };
}
