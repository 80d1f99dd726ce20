import { carouselEntriesCollection, type CarouselEntry } from '@/domain/carousel/carousel-entry';
import { MAX_FAMILY_STUDENT_COUNT } from '@/domain/family/family';
import { indexById } from '@/domain/gate/gate-records';
import {
  type DailyStudentStatus,
  dailyStudentStatusesCollection,
  getStudentStatus,
} from '@/domain/gate/student-status';
import { type Student, studentsCollection } from '@/domain/school/student';
import { sortByName } from '@/domain/text/search';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { combineLoadables, type Loadable, mapLoadable } from '@/utils/loadable';
import { useFamilyQuery } from './use-family-query';

export interface StudentToday {
  student: Student;
  status: DailyStudentStatus;
  queuedEntry: CarouselEntry | null;
}

/** The enrolled students of the signed-in relative's family. */
export function useFamilyStudents(): Loadable<Student[]> {
  const students = useFamilyQuery(studentsCollection, {
    where: [['status', '==', 'enrolled']],
    limit: MAX_FAMILY_STUDENT_COUNT,
  });
  return mapLoadable(students, sortByName);
}

export function useStudentsToday(): Loadable<StudentToday[]> {
  const schoolDay = useSchoolDay();
  const spec = { where: [['schoolDay', '==', schoolDay]] } as const;
  const sources = combineLoadables(
    useFamilyStudents(),
    useFamilyQuery(dailyStudentStatusesCollection, spec),
    useFamilyQuery(carouselEntriesCollection, spec),
  );

  return mapLoadable(sources, ([students, statuses, entries]) =>
    students.map((student) => {
      const status = getStudentStatus(indexById(statuses), student, schoolDay);
      return { student, status, queuedEntry: entries.find(({ id }) => id === status.carouselEntryId) ?? null };
    }),
  );
}
