import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MasterOnlyScreen } from '@/components/records/master-only-screen';
import { MedicalRecordForm } from '@/components/records/medical-record-form';
import { RecordScreen } from '@/components/school/record-screen';
import { useAccount } from '@/contexts/account-context';
import { medicalRecordsCollection } from '@/domain/records/medical-record';
import { useDocument } from '@/hooks/data/use-document';
import { useFamilyStudents } from '@/hooks/family/use-students-today';
import { combineLoadables } from '@/utils/loadable';

export default function MedicalRecordScreen(): ReactNode {
  const { t } = useTranslation();
  const { role, familyId } = useAccount().user;
  const sources = combineLoadables(
    useDocument(medicalRecordsCollection, role === 'master' ? familyId : null),
    useFamilyStudents(),
  );

  if (role !== 'master') return <MasterOnlyScreen title={t('records.medical.title')} />;
  return (
    <RecordScreen title={t('records.medical.title')} loadable={sources}>
      {([record, students]) => <MedicalRecordForm record={record} students={students} />}
    </RecordScreen>
  );
}
