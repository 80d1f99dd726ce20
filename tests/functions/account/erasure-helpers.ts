import { erasureJobsCollection } from '@/functions/src/account/deletion/erasure-job';
import { readDocuments } from '@/tests/support/test-school';
import { waitUntil } from '@/tests/support/wait-until';

/** Resolves when the trigger has processed every erasure job of `school`. */
export function waitForErasureJobs(school) {
  return waitUntil(async () => (await readDocuments(school, erasureJobsCollection)).length === 0);
}
