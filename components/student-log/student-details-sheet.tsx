import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TakePhotoButton } from '@/components/account/take-photo-button';
import { ExitValidationPanel } from '@/components/exit-validations/exit-validation-panel';
import { MedicalSectionButton } from '@/components/records/medical-section-button';
import { StudentRestrictions } from '@/components/restrictions/student-restrictions';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { layout } from '@/constants/layout';
import { isOnCampus } from '@/domain/gate/student-status';
import type { Student } from '@/domain/school/student';
import { useStudentValidation } from '@/hooks/exit-validations/use-student-validation';
import { useIsInputDelayed } from '@/hooks/gate/use-is-input-delayed';
import { useStudentStatus } from '@/hooks/student-log/use-student-status';
import { AuthorizedPeople } from './authorized-people';
import { ManualEntryButton } from './manual-entry-button';
import { ReceivingRelatives } from './receiving-relatives';
import { StudentSummary } from './student-summary';
import { StudentTransitions } from './student-transitions';

function ExitNotice({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const validation = useStudentValidation(student);
  if (student.mayLeaveAlone) return <Notice tone="success" icon="walk" message={t('gate.mayLeaveAlone')} />;
  if (validation) return <ExitValidationPanel student={student} />;
  return <Notice tone="accent" icon="hand-left" message={t('studentLog.exit.needsValidation')} />;
}

interface StudentDetailsSheetProps {
  student: Student;
  onExit(): void;
  onClose(): void;
}

export function StudentDetailsSheet({ student, onExit, onClose }: StudentDetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const status = useStudentStatus(student);
  const canEnter = !isOnCampus(status);
  const canExit = status.state !== 'released';
  // After a handover, Entry appears where the Exit button of the relative's card was.
  const isInputDelayed = useIsInputDelayed(status.state, { isDelayedOnMount: false });

  const footer = (
    <View style={layout.row}>
      {canEnter && (
        <ManualEntryButton student={student} icon="enter-outline" isDisabled={isInputDelayed} style={layout.fill} />
      )}
      {canExit && (
        <Button
          variant={canEnter ? 'secondary' : 'primary'}
          icon="exit-outline"
          label={t('gate.actions.exit')}
          accessibilityLabel={t('studentLog.exitOf', { name: student.name })}
          onPress={onExit}
          style={layout.fill}
        />
      )}
    </View>
  );

  return (
    <Sheet title={t('studentLog.sheetTitle')} onClose={onClose} footer={footer}>
      <StudentSummary student={student} />
      <StudentRestrictions student={student} />
      {canExit && <ExitNotice student={student} />}
      <StudentTransitions student={student} />
      <ReceivingRelatives student={student} />
      {student.familyId !== null && <AuthorizedPeople student={student} />}
      <MedicalSectionButton student={student} />
      <TakePhotoButton subjectType="student" subject={student} />
    </Sheet>
  );
}
