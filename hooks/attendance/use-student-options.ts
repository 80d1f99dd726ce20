import { useMemo } from 'react';
import { findById } from '@/domain/directory/directory';
import { sortByName } from '@/domain/text/search';
import { useGateCollection } from '@/hooks/gate/use-gate-records';

/** The school's enrolled students as picker options, each described by its group. */
export function useStudentOptions(): { value: string; label: string; description?: string }[] {
  const students = useGateCollection('students');
  const groups = useGateCollection('groups');
  return useMemo(
    () =>
      sortByName([...students.values()])
        .filter(({ status }) => status === 'enrolled')
        .map(({ id, name, groupId }) => ({ value: id, label: name, description: findById(groups, groupId)?.name })),
    [students, groups],
  );
}
