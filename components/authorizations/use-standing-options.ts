import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/ui/segmented-control';
import { canHoldAuthorization } from '@/domain/authorizations/permissions';
import { formatCredentialId } from '@/domain/codes/code';
import { findById } from '@/domain/directory/directory';
import type { Student } from '@/domain/school/student';
import { sortByName } from '@/domain/text/search';
import { HOUR_MS } from '@/domain/time/duration';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useNow } from '@/hooks/time/use-now';
import { formatList, joinDetails } from '@/utils/format';

/** The accounts that may hold a standing authorization. The credential id tells namesakes apart. */
export function useHolderOptions(): Option<string>[] {
  const { t } = useTranslation();
  const users = useGateCollection('users');
  const families = useGateCollection('families');
  const now = useNow(HOUR_MS);
  return useMemo(() => {
    const holders = sortByName([...users.values()].filter((user) => canHoldAuthorization(user, now)));
    return holders.map(({ id, name, role, familyId, credentialId }) => {
      const family = findById(families, familyId);
      const affiliation = family ? t('common.familyName', { name: family.name }) : t(`common.roles.${role}`);
      return {
        value: id,
        label: name,
        description: joinDetails(affiliation, t('credential.id', { id: formatCredentialId(credentialId) })),
      };
    });
  }, [users, families, now, t]);
}

/** The families that have an enrolled student, with those students. */
export function useFamilyOptions(): (Option<string> & { students: Student[] })[] {
  const { t } = useTranslation();
  const families = useGateCollection('families');
  const allStudents = useGateCollection('students');
  return useMemo(() => {
    const studentsByFamilyId = new Map<string | null, Student[]>();
    for (const student of sortByName([...allStudents.values()].filter(({ status }) => status === 'enrolled')))
      studentsByFamilyId.set(student.familyId, [...(studentsByFamilyId.get(student.familyId) ?? []), student]);

    return sortByName([...families.values()]).flatMap((family) => {
      const students = studentsByFamilyId.get(family.id);
      if (!students) return [];
      const description = formatList(
        students.map(({ name }) => name),
        t,
      );
      return { value: family.id, label: t('common.familyName', { name: family.name }), description, students };
    });
  }, [families, allStudents, t]);
}
