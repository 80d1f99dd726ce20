import type { GateRecords } from '@/domain/gate/gate-records';
import { getStudentStatus } from '@/domain/gate/student-status';
import type { Student } from '@/domain/school/student';
import { sortByName } from '@/domain/text/search';
import type { NoticeSummary } from './attendance-notice';

/**
 * Returns the enrolled students with no gate record and no notice on `schoolDay`, by name.
 * A student who was queued or released without an entry was at school, and is omitted.
 */
export function listStudentsWithNoEntry(
  { students, dailyStudentStatuses }: Pick<GateRecords, 'students' | 'dailyStudentStatuses'>,
  noticesOfDay: readonly NoticeSummary[],
  schoolDay: string,
): Student[] {
  const studentIdsWithNotice = new Set(noticesOfDay.map(({ studentId }) => studentId));
  return sortByName(
    [...students.values()].filter(
      (student) =>
        student.status === 'enrolled' &&
        !studentIdsWithNotice.has(student.id) &&
        getStudentStatus(dailyStudentStatuses, student, schoolDay).state === 'notArrived',
    ),
  );
}
