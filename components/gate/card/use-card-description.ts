import { useTranslation } from 'react-i18next';
import { FAMILY_ROLES, hasRole, type User } from '@/domain/account/user';
import type { Authorization } from '@/domain/authorizations/authorization';
import { findById } from '@/domain/directory/directory';
import { isOnCampus } from '@/domain/gate/student-status';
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

  function createStudentVerdict({ mayLeaveAlone, familyId }: Student): Verdict {
    const title = t('gate.verdicts.student');
    if (mayLeaveAlone) return { tone: 'success', title, subtitle: t('gate.mayLeaveAlone') };

    const status = students[0]?.status;
    const validation = findById(records.exitValidations, status?.exitValidationId);
    if (validation?.status === 'approved' && validation.familyId === familyId)
      return { tone: 'success', title, subtitle: t('gate.mayLeaveOnce') };

    // The next action of a student on campus is an exit, which is blocked.
    const isExitBlocked = validation !== null || (status !== undefined && isOnCampus(status));
    return { tone: isExitBlocked ? 'warning' : 'success', title, subtitle: t('gate.needsValidation') };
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
