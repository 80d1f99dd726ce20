import { DAY_MS } from '@/domain/time/duration';

/** Daily records are working state. The access log is the permanent record. */
export const DAILY_RECORD_OPTIONS = { retentionMs: 30 * DAY_MS, isReplicated: true };

/** A deterministic id, so that a gate transaction reads the record without a query. */
export function getDailyRecordId(schoolDay: string, subjectId: string): string {
  return `${schoolDay}_${subjectId}`;
}
