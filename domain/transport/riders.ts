import { findById } from '@/domain/directory/directory';
import type { GateRecords } from '@/domain/gate/gate-records';
import { type DailyStudentStatus, getStudentStatus } from '@/domain/gate/student-status';
import type { Student } from '@/domain/school/student';
import { sortByName } from '@/domain/text/search';
import type { BoardingPass } from './boarding-pass';

/** `missing` is on campus and not on the bus. `notRiding` has no entry today, or left another way. */
export const BOARDING_STATES = ['missing', 'boarded', 'notRiding'] as const;
export type BoardingState = (typeof BOARDING_STATES)[number];

export interface Rider {
  student: Student;
  boardingPass: BoardingPass;
  status: DailyStudentStatus;
  boardingState: BoardingState;
}

export function getBoardingState({ transitions, state }: DailyStudentStatus, routeId: string): BoardingState {
  if (state === 'onCampus' || state === 'queued') return 'missing';
  const transition = transitions.at(-1);
  return transition?.type === 'release' && transition.receiverRef.routeId === routeId ? 'boarded' : 'notRiding';
}

/** Returns the students who hold a pass for `routeId`, sorted by name. */
export function listRiders(records: GateRecords, routeId: string, schoolDay: string): Rider[] {
  const passHolders = [...records.boardingPasses.values()].flatMap((boardingPass) => {
    const student = findById(records.students, boardingPass.id);
    return student && boardingPass.routeId === routeId ? { name: student.name, student, boardingPass } : [];
  });
  return sortByName(passHolders).map(({ student, boardingPass }) => {
    const status = getStudentStatus(records.dailyStudentStatuses, student, schoolDay);
    return { student, boardingPass, status, boardingState: getBoardingState(status, routeId) };
  });
}

export function countRiders(riders: readonly Rider[]): Record<BoardingState, number> {
  const counts = { missing: 0, boarded: 0, notRiding: 0 };
  for (const { boardingState } of riders) counts[boardingState] += 1;
  return counts;
}
