import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { LoadableView } from '@/components/ui/loadable-view';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { Student } from '@/domain/school/student';
import { useMedicalSection } from '@/hooks/records/use-medical-section';
import { EmergencyPhoneRow, MedicalSectionRows } from './medical-details';
import { SavedAtCaption } from './saved-at-caption';
import { StudentHeading } from './student-heading';

function MedicalSectionSheet({ student, onClose }: { student: Student; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const medicalSection = useMedicalSection(student.id);
  return (
    <Sheet title={t('records.medical.title')} onClose={onClose}>
      <StudentHeading student={student} />
      <LoadableView loadable={medicalSection} skeletonRowCount={3}>
        {(record) => (
          <>
            <MedicalSectionRows section={record?.section ?? null} />
            {record && <EmergencyPhoneRow phone={record.emergencyPhone} />}
            <Notice tone="muted" icon="eye-outline" message={t('records.medical.accessLogged')} />
            <SavedAtCaption record={record} />
          </>
        )}
      </LoadableView>
    </Sheet>
  );
}

/** Opens one student's medical section, for staff and admins. Each opening is logged. */
export function MedicalSectionButton({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="medkit-outline"
        label={t('records.medical.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MedicalSectionSheet student={student} onClose={() => setIsOpen(false)} />}
    </>
  );
}
