import { z } from 'zod';
import { findById } from '@/domain/directory/directory';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import type { GateRecords } from '@/domain/gate/gate-records';
import type { DailyStudentStatus } from '@/domain/gate/student-status';
import type { ExitSchedule } from '@/domain/school/exit-schedule';
import type { School } from '@/domain/school/school';
import type { Student } from '@/domain/school/student';
import { getSchoolDay } from '@/domain/time/school-time';
import { listNotCollected } from './not-collected';

export const logStateSchema = z.enum([
  'notCollected',
  'awaitingAnswer',
  'onCampus',
  'queued',
  'released',
  'notArrived',
]);
export type LogState = z.infer<typeof logStateSchema>;

/** A null field matches every student. */
export interface StudentLogFilter {
  exitScheduleId: string | null;
  groupId: string | null;
  state: LogState | null;
}

export type StudentLogHeader =
  | { type: 'notCollectedHeader'; key: string; studentCount: number }
  | {
      type: 'scheduleHeader';
      key: string;
      exitSchedule: ExitSchedule | null;
      presentCount: number;
      studentCount: number;
    };

export type StudentLogItem =
  StudentLogHeader | { type: 'student'; key: string; student: Student; lateMinuteCount: number | null };

interface StudentLogOptions {
  records: Pick<GateRecords, 'students' | 'exitSchedules' | 'dailyStudentStatuses' | 'exitValidations'>;
  /** The enrolled students who match the search, in display order. */
  matchingStudents: readonly Student[];
  filter: StudentLogFilter;
  school: Pick<School, 'timeZone' | 'policy'>;
  now: number;
}

function sortExitSchedules(exitSchedules: Iterable<ExitSchedule>): ExitSchedule[] {
  return [...exitSchedules].sort(
    (first, second) => Number(first.time > second.time) - Number(first.time < second.time),
  );
}

/**
 * Returns the Not collected section, then one section per exit schedule. Within a section the order ignores the
 * status, so that a row does not move while staff reach for its button. A schedule's counts ignore the filter.
 */
export function buildStudentLog({
  records,
  matchingStudents,
  filter,
  school,
  now,
}: StudentLogOptions): StudentLogItem[] {
  const schoolDay = getSchoolDay(now, school.timeZone);
  const lateMinuteCounts = new Map(
    listNotCollected(records, school, now).map(({ student, lateMinuteCount }) => [student.id, lateMinuteCount]),
  );
  const findStatus = ({ id }: Student): DailyStudentStatus | undefined =>
    records.dailyStudentStatuses.get(getDailyRecordId(schoolDay, id));

  function hasState(student: Student, state: LogState): boolean {
    if (state === 'notCollected') return lateMinuteCounts.has(student.id);
    const status = findStatus(student);
    if (state === 'awaitingAnswer')
      return findById(records.exitValidations, status?.exitValidationId)?.status === 'pending';
    return (status?.state ?? 'notArrived') === state;
  }

  const rows = matchingStudents
    .filter(
      (student) =>
        (filter.exitScheduleId === null || student.exitScheduleId === filter.exitScheduleId) &&
        (filter.groupId === null || student.groupId === filter.groupId) &&
        (filter.state === null || hasState(student, filter.state)),
    )
    .map((student) => {
      const lateMinuteCount = findById(lateMinuteCounts, student.id);
      return { type: 'student', key: student.id, student, lateMinuteCount } as const;
    });
  const enrolledStudents = [...records.students.values()].filter(({ status }) => status === 'enrolled');

  function buildNotCollectedSection(): StudentLogItem[] {
    const sectionRows = rows
      .filter(({ lateMinuteCount }) => lateMinuteCount !== null)
      .sort((first, second) => Number(second.lateMinuteCount) - Number(first.lateMinuteCount));
    if (sectionRows.length === 0) return [];
    return [
      { type: 'notCollectedHeader', key: 'header:notCollected', studentCount: sectionRows.length },
      ...sectionRows,
    ];
  }

  function buildScheduleSection(exitSchedule: ExitSchedule | null): StudentLogItem[] {
    const hasSchedule = (student: Student): boolean =>
      findById(records.exitSchedules, student.exitScheduleId) === exitSchedule;
    const sectionRows = rows.filter(({ student, lateMinuteCount }) => lateMinuteCount === null && hasSchedule(student));
    if (sectionRows.length === 0) return [];

    const states = enrolledStudents.filter(hasSchedule).map((student) => findStatus(student)?.state);
    const header: StudentLogHeader = {
      type: 'scheduleHeader',
      key: `schedule:${exitSchedule?.id ?? ''}`,
      exitSchedule,
      presentCount: states.filter((state) => state === 'onCampus' || state === 'queued').length,
      studentCount: states.length,
    };
    return [header, ...sectionRows];
  }

  return [
    ...buildNotCollectedSection(),
    ...[...sortExitSchedules(records.exitSchedules.values()), null].flatMap(buildScheduleSection),
  ];
}
