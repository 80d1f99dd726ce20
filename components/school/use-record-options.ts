import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/ui/segmented-control';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useEnrolledStudents, useExitSchedules, useSortedByName } from '@/hooks/school/use-school-records';
import { joinDetails } from '@/utils/format';

export function useGroupOptions(): Option<string>[] {
  return useSortedByName(useGateCollection('groups')).map(({ id, name }) => ({ value: id, label: name }));
}

export function useExitScheduleOptions(): Option<string>[] {
  return useExitSchedules().map(({ id, time, colorHex }) => ({ value: id, label: time, colorHex }));
}

/** Each names the master and the students, because unrelated families can share a surname. */
export function useFamilyOptions(): Option<string>[] {
  const { t } = useTranslation();
  const families = useSortedByName(useGateCollection('families'));
  const users = useGateCollection('users');
  const getFamilyStudents = useEnrolledStudents('familyId');
  return useMemo(
    () =>
      families.map(({ id, name, masterUserId }) => ({
        value: id,
        label: t('common.familyName', { name }),
        description: joinDetails(
          users.get(masterUserId)?.name,
          ...getFamilyStudents(id).map((student) => student.name),
        ),
      })),
    [families, users, getFamilyStudents, t],
  );
}
