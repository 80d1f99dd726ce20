import { useMemo } from 'react';
import { listPeopleOnCampus, type PersonOnCampus } from '@/domain/visits/on-campus';
import { useGateCollection } from '@/hooks/gate/use-gate-records';

export function usePeopleOnCampus(): PersonOnCampus[] {
  const users = useGateCollection('users');
  const students = useGateCollection('students');
  const visits = useGateCollection('visits');
  const campusPresences = useGateCollection('campusPresences');
  const dailyStudentStatuses = useGateCollection('dailyStudentStatuses');
  return useMemo(
    () => listPeopleOnCampus({ users, students, visits, campusPresences, dailyStudentStatuses }),
    [users, students, visits, campusPresences, dailyStudentStatuses],
  );
}
