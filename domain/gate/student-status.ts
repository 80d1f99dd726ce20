import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, schoolDaySchema, timestampSchema } from '@/domain/database/fields';
import type { Student } from '@/domain/school/student';
import { DAILY_RECORD_OPTIONS, getDailyRecordId } from './daily-record';
import { receiverRefSchema } from './receiver';

const entryTransitionSchema = z.object({ type: z.literal('entry'), accessEventId: idSchema, at: timestampSchema });

const releaseTransitionSchema = z.object({
  type: z.literal('release'),
  accessEventId: idSchema,
  at: timestampSchema,
  receiverRef: receiverRefSchema,
  isCarouselDelivery: z.boolean(),
});
export type ReleaseTransition = z.infer<typeof releaseTransitionSchema>;

const transitionSchema = z.discriminatedUnion('type', [entryTransitionSchema, releaseTransitionSchema]);
export type Transition = z.infer<typeof transitionSchema>;

const dailyStudentStatusSchema = z.object({
  /** `getDailyRecordId(schoolDay, studentId)`. */
  id: idSchema,
  studentId: idSchema,
  familyId: idSchema.nullable(),
  schoolDay: schoolDaySchema,
  /** Derived by `updateStatus`. */
  state: z.enum(['notArrived', 'onCampus', 'queued', 'released']),
  /** Derived by `updateStatus`. Queueing does not change it, so an earlier offline release still closes the entry. */
  lastTransitionAt: timestampSchema,
  /** The entries and releases that are not cancelled, in time order. */
  transitions: z.array(transitionSchema),
  carouselEntryId: idSchema.nullable(),
  exitValidationId: idSchema.nullable(),
  /** The operations that this status reflects. A gate applies only its other operations on top. */
  requestIds: z.array(idSchema),
});
export type DailyStudentStatus = z.infer<typeof dailyStudentStatusSchema>;
export type StudentState = DailyStudentStatus['state'];
export const dailyStudentStatusesCollection = defineCollection(
  'dailyStudentStatuses',
  dailyStudentStatusSchema,
  DAILY_RECORD_OPTIONS,
);

/** Returns the stored status, or the `notArrived` status of a student who has none. */
export function getStudentStatus(
  statuses: ReadonlyMap<string, DailyStudentStatus>,
  student: Student,
  schoolDay: string,
): DailyStudentStatus {
  const status = statuses.get(getDailyRecordId(schoolDay, student.id)) ?? createInitialStatus(student, schoolDay);
  // familyId decides who reads the status, so the next write follows a student who moved to another family.
  return status.familyId === student.familyId ? status : { ...status, familyId: student.familyId };
}

export function createInitialStatus(student: Student, schoolDay: string): DailyStudentStatus {
  return {
    id: getDailyRecordId(schoolDay, student.id),
    studentId: student.id,
    familyId: student.familyId,
    schoolDay,
    state: 'notArrived',
    lastTransitionAt: 0,
    transitions: [],
    carouselEntryId: null,
    exitValidationId: null,
    requestIds: [],
  };
}

function deriveState({ transitions, carouselEntryId }: DailyStudentStatus): StudentState {
  if (carouselEntryId !== null) return 'queued';
  const lastTransition = transitions.at(-1);
  if (!lastTransition) return 'notArrived';
  return lastTransition.type === 'entry' ? 'onCampus' : 'released';
}

type StatusUpdate = Partial<Pick<DailyStudentStatus, 'transitions' | 'carouselEntryId' | 'exitValidationId'>>;

export function updateStatus(status: DailyStudentStatus, update: StatusUpdate): DailyStudentStatus {
  const updatedStatus = { ...status, ...update };
  return {
    ...updatedStatus,
    state: deriveState(updatedStatus),
    lastTransitionAt: updatedStatus.transitions.at(-1)?.at ?? 0,
  };
}

/** Inserts `transition` in time order. One that is older than `lastTransitionAt` leaves `state` unchanged. */
export function addTransition(status: DailyStudentStatus, transition: Transition): DailyStudentStatus {
  const earlierTransitions = status.transitions.filter(({ at }) => at <= transition.at);
  const laterTransitions = status.transitions.slice(earlierTransitions.length);
  return updateStatus(status, { transitions: [...earlierTransitions, transition, ...laterTransitions] });
}

/** Returns a release that no entry separates from `timestamp`. A release at `timestamp` would duplicate it. */
export function findAdjacentRelease({ transitions }: DailyStudentStatus, timestamp: number): ReleaseTransition | null {
  const insertionIndex = transitions.filter(({ at }) => at <= timestamp).length;
  const adjacentTransitions = [transitions[insertionIndex - 1], transitions[insertionIndex]];
  return adjacentTransitions.find((transition) => transition?.type === 'release') ?? null;
}

/** Returns the latest transition unless it is a carousel delivery, which cannot be cancelled. */
export function findCancellableTransition({ transitions }: DailyStudentStatus): Transition | null {
  const transition = transitions.at(-1) ?? null;
  return transition?.type === 'release' && transition.isCarouselDelivery ? null : transition;
}

export function isOnCampus({ transitions }: DailyStudentStatus): boolean {
  return transitions.at(-1)?.type === 'entry';
}
