import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TakePhotoButton } from '@/components/account/take-photo-button';
import { TagRow } from '@/components/people/tag-row';
import { CardPrintSheet } from '@/components/printing/print-sheets';
import { ColorTile } from '@/components/school/color-field';
import { ConfirmCommandSheet } from '@/components/school/confirm-command';
import { Section } from '@/components/school/profile-layout';
import { SheetRow } from '@/components/school/sheet-row';
import { Row } from '@/components/ui/row';
import { findById } from '@/domain/directory/directory';
import type { Student } from '@/domain/school/student';
import { useGateCollection } from '@/hooks/gate/use-gate-records';

export function StudentDetailsSection({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const group = findById(useGateCollection('groups'), student.groupId);
  const exitSchedule = findById(useGateCollection('exitSchedules'), student.exitScheduleId);
  return (
    <Section label={t('school.details')}>
      <Row icon="albums-outline" title={group?.name ?? t('school.notSet')} subtitle={t('school.students.group')} />
      <Row
        icon="time-outline"
        leading={exitSchedule && <ColorTile icon="time" colorHex={exitSchedule.colorHex} />}
        title={exitSchedule?.time ?? t('school.notSet')}
        subtitle={t('school.students.exitSchedule')}
      />
      <Row
        icon={student.mayLeaveAlone ? 'walk-outline' : 'hand-left-outline'}
        title={t(student.mayLeaveAlone ? 'school.students.mayLeaveAlone' : 'school.students.needsValidation')}
        subtitle={t('school.students.leavingAlone')}
      />
    </Section>
  );
}

export function StudentCardSection({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const reissueText = t('school.students.reissue', { name: student.name, returnObjects: true });
  return (
    <Section label={t('school.students.card')}>
      <TagRow subjectType="student" subject={student} />
      <SheetRow
        icon="print-outline"
        title={t('school.students.printCard')}
        subtitle={t('school.students.printCardHint')}
      >
        {(closeSheet) => <CardPrintSheet students={[student]} onClose={closeSheet} />}
      </SheetRow>
      <SheetRow icon="refresh-outline" title={reissueText.action} subtitle={t('school.students.reissueHint')}>
        {(closeSheet) => (
          <ConfirmCommandSheet
            command="reissueStudentCard"
            input={{ studentId: student.id }}
            text={reissueText}
            onClose={closeSheet}
          />
        )}
      </SheetRow>
      <TakePhotoButton subjectType="student" subject={student} />
    </Section>
  );
}
