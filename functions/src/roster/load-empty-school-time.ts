import { familiesCollection } from '@/domain/family/family';
import type { RosterBatch } from '@/domain/roster/commands';
import { studentsCollection } from '@/domain/school/student';
import { MINUTE_MS } from '@/domain/time/duration';
import type { SchoolContext } from '@/functions/src/commands/context';
import { getBatchId, rosterBatchesCollection } from './collections';

/** An import that runs longer was paused, and the office may have added people by hand. */
const INITIAL_LOAD_WINDOW_MS = 5 * MINUTE_MS;

/** Returns when this import found the school empty. Null if it did not, did so too long ago, or `batch` is a repeat. */
export async function loadEmptySchoolTime({ store, now }: SchoolContext, batch: RosterBatch): Promise<number | null> {
  const [firstBatch, repeatedBatch] = await Promise.all([
    store.get(rosterBatchesCollection, getBatchId(batch.importId, 0)),
    store.get(rosterBatchesCollection, getBatchId(batch.importId, batch.batchIndex)),
  ]);
  if (repeatedBatch) return null;
  if (firstBatch) {
    const { emptySchoolAt } = firstBatch;
    return emptySchoolAt !== null && now - emptySchoolAt < INITIAL_LOAD_WINDOW_MS ? emptySchoolAt : null;
  }

  const [students, families] = await Promise.all([
    store.query(studentsCollection, { limit: 1 }),
    store.query(familiesCollection, { limit: 1 }),
  ]);
  return students.length === 0 && families.length === 0 ? now : null;
}
