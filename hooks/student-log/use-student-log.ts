import { useCallback, useMemo } from 'react';
import { useAccount } from '@/contexts/account-context';
import { findById } from '@/domain/directory/directory';
import type { Student } from '@/domain/school/student';
import { buildStudentLog, type StudentLogFilter, type StudentLogItem } from '@/domain/student-log/student-log';
import { sortByName } from '@/domain/text/search';
import { MINUTE_MS } from '@/domain/time/duration';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useNow } from '@/hooks/time/use-now';
import { useSearch } from '@/hooks/ui/use-search';

/** The enrolled students, by name. */
function useSortedStudents(): Student[] {
  const students = useGateCollection('students');
  return useMemo(() => sortByName([...students.values()].filter(({ status }) => status === 'enrolled')), [students]);
}

/** A status change repeats neither the sort nor the search. */
export function useStudentLog(query: string, filter: StudentLogFilter): StudentLogItem[] {
  const { school } = useAccount();
  const now = useNow(MINUTE_MS);
  const students = useGateCollection('students');
  const groups = useGateCollection('groups');
  const exitSchedules = useGateCollection('exitSchedules');
  const dailyStudentStatuses = useGateCollection('dailyStudentStatuses');
  const exitValidations = useGateCollection('exitValidations');

  // The group name has no spaces here, so that both "4 B" and "4B" match.
  const getSearchText = useCallback(
    ({ name, groupId }: Student) => `${name} ${findById(groups, groupId)?.name.replace(/\s/g, '') ?? ''}`,
    [groups],
  );
  const matchingStudents = useSearch(useSortedStudents(), getSearchText, query);

  return useMemo(() => {
    const records = { students, exitSchedules, dailyStudentStatuses, exitValidations };
    return buildStudentLog({ records, matchingStudents, filter, school, now });
  }, [students, exitSchedules, dailyStudentStatuses, exitValidations, matchingStudents, filter, school, now]);
}
