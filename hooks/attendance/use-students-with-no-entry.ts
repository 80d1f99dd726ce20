import { attendanceNoticesCollection } from '@/domain/attendance/attendance-notice';
import { listStudentsWithNoEntry } from '@/domain/attendance/no-entry';
import { findById } from '@/domain/directory/directory';
import type { Student } from '@/domain/school/student';
import { useQuery } from '@/hooks/data/use-query';
import { useLoadableGateRecords } from '@/hooks/gate/use-gate-records';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { combineLoadables, type Loadable, mapLoadable } from '@/utils/loadable';

export interface StudentWithGroup {
  student: Student;
  groupName: string;
}

export function useStudentsWithNoEntry(): Loadable<StudentWithGroup[]> {
  const schoolDay = useSchoolDay();
  const sources = combineLoadables(
    useLoadableGateRecords(),
    useQuery(attendanceNoticesCollection, { where: [['date', '==', schoolDay]] }),
  );
  return mapLoadable(sources, ([records, notices]) =>
    listStudentsWithNoEntry(records, notices, schoolDay).map((student) => ({
      student,
      groupName: findById(records.groups, student.groupId)?.name ?? '',
    })),
  );
}
