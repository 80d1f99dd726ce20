import { useTranslation } from 'react-i18next';
import { FAMILY_ROLES, hasRole, type User } from '@/domain/account/user';
import type { Authorization } from '@/domain/authorizations/authorization';
import { findById } from '@/domain/directory/directory';
import type { ScanCardModel } from '@/hooks/gate/use-scan-card';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';
import { useStudentDetails } from './use-student-details';
import type { Verdict } from './verdict-panel';

interface CardDescription {
  verdict: Verdict;
  /** The line under the person's name. */
  details: string;
}

export function useCardDescription({ scan: { subject }, records, students }: ScanCardModel): CardDescription {
  const { t } = useTranslation();
  const { formatDeadline } = useFormatters();
  const getStudentDetails = useStudentDetails();

  function createForeignVerdict({ createdBy, validTo }: Authorization): Verdict {
    const name = findById(records.users, createdBy)?.name;
    return {
      tone: 'warning',
      title: t('gate.verdicts.notFamily'),
      subtitle: t('gate.card.authorizedBy', { name, time: formatDeadline(validTo) }),
    };
  }

  function describeUser(user: User): CardDescription {
    const family = findById(records.families, user.familyId);
    const roleName = t(`common.roles.${user.role}`);
    const details = joinDetails(
      user.relationship ? t(`common.relationships.${user.relationship}`) : roleName,
      family && t('common.familyName', { name: family.name }),
    );
    const authorization = students.find((cardStudent) => cardStudent.authorization)?.authorization;
    if (authorization) return { verdict: createForeignVerdict(authorization), details };

    const title = hasRole(user, FAMILY_ROLES) ? t('gate.verdicts.family') : roleName;
    return {
      verdict: { tone: user.role === 'temporary' ? 'warning' : 'success', title, subtitle: t('gate.card.checkPhoto') },
      details,
    };
  }

  switch (subject.type) {
    case 'user':
      return describeUser(subject.user);
    case 'authorization':
      return {
        verdict: createForeignVerdict(subject.authorization),
        details: t(`gate.authorizationKinds.${subject.authorization.kind}`),
      };
    case 'student': {
      const subtitle = t(subject.student.mayLeaveAlone ? 'gate.mayLeaveAlone' : 'gate.needsValidation');
      return {
        verdict: { tone: 'success', title: t('gate.verdicts.student'), subtitle },
        details: students[0] ? getStudentDetails(students[0]) : '',
      };
    }
    case 'visit': {
      const { kind, validTo, organization, host } = subject.visit;
      const verdict: Verdict = {
        tone: 'warning',
        title: t(`gate.verdicts.${kind}`),
        subtitle: t('gate.card.visitUntil', { time: formatDeadline(validTo) }),
      };
      return { verdict, details: joinDetails(organization, host && t('gate.card.visiting', { host })) };
    }
  }
}
