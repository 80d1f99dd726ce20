import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { timestampSchema } from '@/domain/database/fields';
import { DAY_MS } from '@/domain/time/duration';
import type { DocumentStore } from '@/functions/src/database/document-store';
import { computeSha256 } from './sha256';

const attemptCountersCollection = defineCollection(
  'attemptCounters',
  z.object({ id: z.string(), failedAttemptCount: z.number(), windowEndsAt: timestampSchema }),
  { location: 'root', retentionMs: DAY_MS },
);

export interface AttemptLimit {
  maxFailedAttemptCount: number;
  windowMs: number;
}

export interface AttemptCounter {
  isLimitReached: boolean;
  recordFailure(): void;
}

/** Loads the fixed-window counter of failed attempts for `key`. */
export async function loadAttemptCounter(
  store: DocumentStore,
  key: string,
  limit: AttemptLimit,
  now: number,
): Promise<AttemptCounter> {
  const id = computeSha256(key);
  const stored = await store.get(attemptCountersCollection, id);
  const counter =
    stored && now < stored.windowEndsAt ? stored : { id, failedAttemptCount: 0, windowEndsAt: now + limit.windowMs };
  return {
    isLimitReached: counter.failedAttemptCount >= limit.maxFailedAttemptCount,
    recordFailure: () =>
      store.set(attemptCountersCollection, { ...counter, failedAttemptCount: counter.failedAttemptCount + 1 }),
  };
}
