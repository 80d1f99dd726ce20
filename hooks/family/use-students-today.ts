import { useAccount } from '@/contexts/account-context';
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
import { useQuery } from '@/hooks/data/use-query';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { combineLoadables, type Loadable, mapLoadable } from '@/utils/loadable';

export interface StudentToday {
  student: Student;
  status: DailyStudentStatus;
  queuedEntry: CarouselEntry | null;
}

/** The enrolled students of the signed-in relative's family. */
export function useFamilyStudents(): Loadable<Student[]> {
  const { familyId } = useAccount().user;
  const students = useQuery(
    studentsCollection,
    familyId
      ? {
          where: [
            ['familyId', '==', familyId],
            ['status', '==', 'enrolled'],
          ],
          limit: MAX_FAMILY_STUDENT_COUNT,
        }
      : null,
  );
  return mapLoadable(students, sortByName);
}

export function useStudentsToday(): Loadable<StudentToday[]> {
  const { familyId } = useAccount().user;
  const schoolDay = useSchoolDay();
  const spec = familyId
    ? ({
        where: [
          ['familyId', '==', familyId],
          ['schoolDay', '==', schoolDay],
        ],
      } as const)
    : null;
  const sources = combineLoadables(
    useFamilyStudents(),
    useQuery(dailyStudentStatusesCollection, spec),
    useQuery(carouselEntriesCollection, spec),
  );

  return mapLoadable(sources, ([students, statuses, entries]) =>
    students.map((student) => {
      const status = getStudentStatus(indexById(statuses), student, schoolDay);
      return { student, status, queuedEntry: entries.find(({ id }) => id === status.carouselEntryId) ?? null };
    }),
  );
}
