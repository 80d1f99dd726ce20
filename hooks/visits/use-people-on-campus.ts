import { useMemo } from 'react';
import type { Student } from '@/domain/school/student';
import {
  type AdultOnCampus,
  type CampusCategory,
  listAdultsOnCampus,
  listStudentsOnCampus,
  type PersonOnCampus,
} from '@/domain/visits/on-campus';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSortedByName } from '@/hooks/school/use-school-records';
import { useSearch } from '@/hooks/ui/use-search';

interface PeopleOnCampus {
  /** The people who match the query, by name within each category. */
  matches: PersonOnCampus[];
  /** Counts everyone, whatever the query. */
  countByCategory: Record<CampusCategory, number>;
}

const getAdultSearchText = ({ name, visit }: AdultOnCampus): string => `${name} ${visit?.organization ?? ''}`;
const getStudentSearchText = ({ name }: Student): string => name;

/** A student's scan repeats neither the sort nor the search. */
export function usePeopleOnCampus(query: string): PeopleOnCampus {
  const users = useGateCollection('users');
  const visits = useGateCollection('visits');
  const campusPresences = useGateCollection('campusPresences');
  const statuses = useGateCollection('dailyStudentStatuses');
  const students = useSortedByName(useGateCollection('students'));
  const adults = useMemo(
    () => listAdultsOnCampus({ users, visits, campusPresences }),
    [users, visits, campusPresences],
  );
  const matchingAdults = useSearch(adults, getAdultSearchText, query);
  const matchingStudents = useSearch(students, getStudentSearchText, query);

  return useMemo(() => {
    const staffCount = adults.filter(({ category }) => category === 'staff').length;
    return {
      matches: [...matchingAdults, ...listStudentsOnCampus(matchingStudents, statuses)],
      countByCategory: {
        visitors: adults.length - staffCount,
        staff: staffCount,
        students: listStudentsOnCampus(students, statuses).length,
      },
    };
  }, [adults, students, statuses, matchingAdults, matchingStudents]);
}
