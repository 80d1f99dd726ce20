import { findById } from '@/domain/directory/directory';
import type { GateRecords } from '@/domain/gate/gate-records';
import type { School } from '@/domain/school/school';
import type { Student } from '@/domain/school/student';
import { sortByName } from '@/domain/text/search';
import { MINUTE_MS } from '@/domain/time/duration';
import { getSchoolDay, getTimestamp } from '@/domain/time/school-time';

export interface NotCollectedStudent {
  student: Student;
  /** Whole minutes since the student's exit time. */
  lateMinuteCount: number;
}

/**
 * Returns the students who are on campus `notCollectedAfterMinutes` after their exit time, longest delay first.
 * A queued student is omitted, because their receiver has arrived.
 */
export function listNotCollected(
  records: Pick<GateRecords, 'students' | 'exitSchedules' | 'dailyStudentStatuses'>,
  { timeZone, policy }: Pick<School, 'timeZone' | 'policy'>,
  now: number,
): NotCollectedStudent[] {
  const schoolDay = getSchoolDay(now, timeZone);
  const lateMinuteCounts = new Map(
    Array.from(records.exitSchedules.values(), ({ id, time }) => [
      id,
      Math.floor((now - getTimestamp(schoolDay, time, timeZone)) / MINUTE_MS),
    ]),
  );
  const getLateMinuteCount = (student: Student): number => findById(lateMinuteCounts, student.exitScheduleId) ?? 0;

  const lateStudents = [...records.dailyStudentStatuses.values()]
    .filter((status) => status.schoolDay === schoolDay && status.state === 'onCampus')
    .flatMap(({ studentId }) => records.students.get(studentId) ?? [])
    .filter(
      (student) => student.status === 'enrolled' && getLateMinuteCount(student) >= policy.notCollectedAfterMinutes,
    );
  return sortByName(lateStudents)
    .map((student) => ({ student, lateMinuteCount: getLateMinuteCount(student) }))
    .sort((first, second) => second.lateMinuteCount - first.lateMinuteCount);
}
