import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import type { GateRecords } from '@/domain/gate/gate-records';
import { countStudentStates } from '@/domain/gate/student-counts';
import type { DailyStudentStatus } from '@/domain/gate/student-status';
import { MINUTE_MS } from '@/domain/time/duration';

export const HANDOVER_INTERVAL_MS = 5 * MINUTE_MS;
const INTERVAL_COUNT = 14;

export interface HandoverInterval {
  startsAt: number;
  handoverCount: number;
  isCurrent: boolean;
}

export interface DaySummary {
  studentCounts: ReturnType<typeof countStudentStates>;
  visitorCount: number;
  intervals: HandoverInterval[];
  /** The median time in the carousel, rounded to at least 1. Null before the first delivery. */
  typicalWaitMinutes: number | null;
}

function getIntervalStart(timestamp: number): number {
  return Math.floor(timestamp / HANDOVER_INTERVAL_MS) * HANDOVER_INTERVAL_MS;
}

/** The window follows `now`. After half a window with no handover, it ends at the latest handover instead. */
export function countHandoversByInterval(handoverTimes: readonly number[], now: number): HandoverInterval[] {
  const currentStart = getIntervalStart(now);
  const starts = handoverTimes.map(getIntervalStart).sort((first, second) => first - second);
  const spanMs = (INTERVAL_COUNT - 1) * HANDOVER_INTERVAL_MS;
  const latestStart = starts.at(-1) ?? currentStart;
  const windowEnd = currentStart - latestStart > spanMs / 2 ? latestStart : currentStart;
  const windowStart = Math.max(starts[0] ?? currentStart, windowEnd - spanMs);

  return Array.from({ length: INTERVAL_COUNT }, (_, index) => {
    const startsAt = windowStart + index * HANDOVER_INTERVAL_MS;
    return {
      startsAt,
      handoverCount: starts.filter((start) => start === startsAt).length,
      isCurrent: startsAt === currentStart,
    };
  });
}

export function getTypicalWaitMinutes(
  entries: readonly Pick<CarouselEntry, 'status' | 'createdAt' | 'closedAt'>[],
): number | null {
  const waitsMs = entries
    .flatMap(({ status, createdAt, closedAt }) =>
      status === 'delivered' && closedAt !== null ? closedAt - createdAt : [],
    )
    .sort((first, second) => first - second);
  const medianMs = waitsMs[Math.floor(waitsMs.length / 2)];
  return medianMs === undefined ? null : Math.max(1, Math.round(medianMs / MINUTE_MS));
}

function listHandoverTimes({ transitions }: DailyStudentStatus): number[] {
  return transitions
    .filter((transition) => transition.type === 'release' && transition.receiverRef.type !== 'alone')
    .map(({ at }) => at);
}

export function summarizeDay(records: GateRecords, schoolDay: string, now: number): DaySummary {
  const listToday = <T extends { schoolDay: string }>(documents: ReadonlyMap<string, T>): T[] =>
    [...documents.values()].filter((document) => document.schoolDay === schoolDay);
  const statuses = listToday(records.dailyStudentStatuses);
  const visitors = listToday(records.campusPresences).filter(
    ({ isOnCampus, subjectType, subjectId }) =>
      isOnCampus && (subjectType === 'visit' || records.users.get(subjectId)?.role === 'temporary'),
  );
  return {
    studentCounts: countStudentStates(statuses),
    visitorCount: visitors.length,
    intervals: countHandoversByInterval(statuses.flatMap(listHandoverTimes), now),
    typicalWaitMinutes: getTypicalWaitMinutes(listToday(records.carouselEntries)),
  };
}
