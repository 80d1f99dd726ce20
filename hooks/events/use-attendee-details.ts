import { useTranslation } from 'react-i18next';

import { findById } from '@/domain/directory/directory';
import type { Subject } from '@/domain/gate/subject';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { joinDetails } from '@/utils/format';

/** Returns a function that describes a person: "Mother · Ruiz family" or "Student · 4 B". */
export function useAttendeeDetails(): (subject: Subject) => string {
  const { t } = useTranslation();
  const families = useGateCollection('families');
  const groups = useGateCollection('groups');

  return (subject) => {
    if (subject.type === 'student') return joinDetails(t('gate.verdicts.student'), findById(groups, subject.student.groupId)?.name);
    if (subject.type !== 'user') return t('gate.verdicts.visitor');
    const { relationship, role, familyId } = subject.user;
    const family = findById(families, familyId);
    return joinDetails(
      relationship ? t(`common.relationships.${relationship}`) : t(`common.roles.${role}`),
      family && t('common.familyName', { name: family.name }),
    );
  };
}
