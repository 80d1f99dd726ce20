import { useTranslation } from 'react-i18next';
import { FAMILY_ROLES, hasRole, type User } from '@/domain/account/user';
import type { Authorization } from '@/domain/authorizations/authorization';
import { findById } from '@/domain/directory/directory';
import type { Student } from '@/domain/school/student';
import type { ScanCardModel } from '@/hooks/gate/use-scan-card';
import { useSubjectDetails } from '@/hooks/gate/use-subject-details';
import { useFormatters } from '@/hooks/time/use-formatters';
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
  const getSubjectDetails = useSubjectDetails();
  const details = getSubjectDetails(subject);

  function createForeignVerdict({ createdBy, validTo }: Authorization): Verdict {
    const name = findById(records.users, createdBy)?.name;
    return {
      tone: 'warning',
      title: t('gate.verdicts.notFamily'),
      subtitle: t('gate.card.authorizedBy', { name, time: formatDeadline(validTo) }),
    };
  }

  function createUserVerdict(user: User): Verdict {
    const authorization = students.find((cardStudent) => cardStudent.authorization)?.authorization;
    if (authorization) return createForeignVerdict(authorization);
    return {
      tone: user.role === 'temporary' ? 'warning' : 'success',
      title: hasRole(user, FAMILY_ROLES) ? t('gate.verdicts.family') : t(`common.roles.${user.role}`),
      subtitle: t('gate.card.checkPhoto'),
    };
  }

  function createStudentVerdict({ mayLeaveAlone }: Student): Verdict {
    const validation = findById(records.exitValidations, students[0]?.status.exitValidationId);
    const isExitBlocked = !mayLeaveAlone && validation !== null && validation.status !== 'approved';
    return {
      tone: isExitBlocked ? 'warning' : 'success',
      title: t('gate.verdicts.student'),
      subtitle: t(mayLeaveAlone ? 'gate.mayLeaveAlone' : 'gate.needsValidation'),
    };
  }

  switch (subject.type) {
    case 'user':
      return { verdict: createUserVerdict(subject.user), details };
    case 'authorization':
      return { verdict: createForeignVerdict(subject.authorization), details };
    case 'student':
      return {
        verdict: createStudentVerdict(subject.student),
        details: students[0] ? getStudentDetails(students[0]) : '',
      };
    case 'visit': {
      const { kind, validTo } = subject.visit;
      const verdict: Verdict = {
        tone: 'warning',
        title: t(`gate.verdicts.${kind}`),
        subtitle: t('gate.card.visitUntil', { time: formatDeadline(validTo) }),
      };
      return { verdict, details };
    }
  }
}
