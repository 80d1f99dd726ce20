import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TakePhotoButton } from '@/components/account/take-photo-button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/contexts/account-context';
import { canTakeFirstPhoto } from '@/domain/school/photo-policy';
import { getFirstName } from '@/domain/text/names';
import { useGroupName } from '@/hooks/family/use-group-name';
import type { StudentToday } from '@/hooks/family/use-students-today';
import { joinDetails } from '@/utils/format';
import { PersonPortrait } from './person-portrait';
import { StudentTodayRow } from './student-today-row';

export function StudentSummary({ today }: { today: StudentToday }): ReactNode {
  const { t } = useTranslation();
  const { user, school } = useAccount();
  const { student } = today;
  const groupName = useGroupName(student);
  const exitRule = t(student.mayLeaveAlone ? 'gate.mayLeaveAlone' : 'family.student.leavesWithAdult');
  const photoHintKey = canTakeFirstPhoto(user.role, school.policy)
    ? 'family.student.addPhoto'
    : 'family.student.schoolTakesPhoto';

  return (
    <Card>
      <PersonPortrait person={student} details={joinDetails(groupName, exitRule)} />
      {student.photoUrl === null && (
        <Text variant="caption" color="muted" isCentered>
          {t(photoHintKey, { name: getFirstName(student.name) })}
        </Text>
      )}
      <TakePhotoButton subjectType="student" subject={student} />
      <StudentTodayRow title={t('common.today')} today={today} />
    </Card>
  );
}
