import { useTranslation } from 'react-i18next';
import { findById } from '@/domain/directory/directory';
import type { Subject } from '@/domain/gate/subject';
import { usePersonSummary } from '@/hooks/people/use-person-summary';
import { joinDetails } from '@/utils/format';
import { useGateCollection } from './use-gate-records';

/** Returns a function that says who a subject is: "Father · Ruiz family" or "Student · 4 B". */
export function useSubjectDetails(): (subject: Subject) => string {
  const { t } = useTranslation();
  const getPersonSummary = usePersonSummary();
  const groups = useGateCollection('groups');

  return (subject) => {
    switch (subject.type) {
      case 'user':
        return getPersonSummary(subject.user);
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
