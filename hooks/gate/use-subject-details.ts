import { useTranslation } from 'react-i18next';
import { findById } from '@/domain/directory/directory';
import type { Subject } from '@/domain/gate/subject';
import { joinDetails } from '@/utils/format';
import { useGateCollection } from './use-gate-records';

/** Returns a function that says who a subject is: "Father · Ruiz family" or "Student · 4 B". */
export function useSubjectDetails(): (subject: Subject) => string {
  const { t } = useTranslation();
  const families = useGateCollection('families');
  const groups = useGateCollection('groups');

  return (subject) => {
    switch (subject.type) {
      case 'user': {
        const { familyId, relationship, role } = subject.user;
        const family = findById(families, familyId);
        return joinDetails(
          relationship ? t(`common.relationships.${relationship}`) : t(`common.roles.${role}`),
          family && t('common.familyName', { name: family.name }),
        );
      }
      case 'student':
        return joinDetails(t('gate.verdicts.student'), findById(groups, subject.student.groupId)?.name);
      case 'authorization':
        return t(`gate.authorizationKinds.${subject.authorization.kind}`);
      case 'visit': {
        const { kind, organization, host } = subject.visit;
        return joinDetails(organization || t(`gate.verdicts.${kind}`), host && t('gate.card.visiting', { host }));
      }
    }
  };
}
