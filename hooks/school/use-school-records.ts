import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Collection, StoredDocument } from '@/domain/database/collection';
import { findById } from '@/domain/directory/directory';
import type { ExitSchedule } from '@/domain/school/exit-schedule';
import type { Student } from '@/domain/school/student';
import {
  indexEnrolledStudents,
  matchesStudentFilter,
  type StudentReferenceField,
} from '@/domain/school/student-filter';
import { sortByName } from '@/domain/text/search';
import { useDocument } from '@/hooks/data/use-document';
import { useDirectoryStatus, useGateCollection } from '@/hooks/gate/use-gate-records';
import { joinDetails } from '@/utils/format';
import { combineLoadables, createReadyLoadable, type Loadable, mapLoadable } from '@/utils/loadable';

export function useSortedByName<T extends { name: string }>(records: ReadonlyMap<string, T>): T[] {
  return useMemo(() => sortByName([...records.values()]), [records]);
}

/** Sorted by name. */
export function useFilteredStudents(filter: string): Student[] {
  const students = useSortedByName(useGateCollection('students'));
  return useMemo(() => students.filter((student) => matchesStudentFilter(student, filter)), [students, filter]);
}

/** Earliest first. */
export function useExitSchedules(): ExitSchedule[] {
  const exitSchedules = useGateCollection('exitSchedules');
  return useMemo(
    () => [...exitSchedules.values()].sort((first, second) => first.time.localeCompare(second.time)),
    [exitSchedules],
  );
}

/** Returns a lookup of the enrolled students whose `field` has a given id. */
export function useEnrolledStudents(field: StudentReferenceField): (id: string | null) => Student[] {
  const students = useGateCollection('students');
  return useMemo(() => {
    const studentsByReference = indexEnrolledStudents(students.values(), field);
    return (id) => studentsByReference.get(id) ?? [];
  }, [students, field]);
}

/** Returns a function that formats "4 B · leaves 14:30". */
export function useStudentSummary(): (student: Student) => string {
  const { t } = useTranslation();
  const groups = useGateCollection('groups');
  const exitSchedules = useGateCollection('exitSchedules');
  return useCallback(
    ({ groupId, exitScheduleId }) => {
      const time = findById(exitSchedules, exitScheduleId)?.time;
      const groupName = findById(groups, groupId)?.name ?? t('school.students.filters.noGroup');
      return joinDetails(groupName, time && t('school.students.leavesAt', { time }));
    },
    [groups, exitSchedules, t],
  );
}

/** Returns a function that gives the text by which a search finds a student. */
export function useStudentSearchText(): (student: Student) => string {
  const groups = useGateCollection('groups');
  return useCallback(
    ({ name, externalId, groupId }) => joinDetails(name, externalId, findById(groups, groupId)?.name),
    [groups],
  );
}

/** Reads a record from the gate directory. Asks the server for one that is absent, because it may be newly created. */
export function useDirectoryRecord<T extends StoredDocument>(
  collection: Collection<T>,
  records: ReadonlyMap<string, T>,
  id: string,
): Loadable<T | null> {
  const directoryStatus = useDirectoryStatus();
  const record = records.get(id);
  const isAbsent = directoryStatus.status === 'ready' && !record;
  const serverRecord = useDocument(collection, isAbsent ? id : null, { isNullWhenDenied: true });
  const loadable = combineLoadables(directoryStatus, record ? createReadyLoadable<T | null>(record) : serverRecord);
  return mapLoadable(loadable, ([, loadedRecord]) => loadedRecord);
}
