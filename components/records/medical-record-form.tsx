import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/school/form-screen';
import { Card } from '@/components/ui/card';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { SelectField } from '@/components/ui/select-field';
import {
  BLOOD_TYPES,
  createEmptyMedicalSection,
  findMedicalSection,
  type MedicalRecord,
  medicalRecordFormSchema,
} from '@/domain/records/medical-record';
import type { Student } from '@/domain/school/student';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { SavedAtCaption } from './saved-at-caption';
import { StudentHeading } from './student-heading';

interface MedicalRecordFormProps {
  record: MedicalRecord | null;
  students: readonly Student[];
}

export function MedicalRecordForm({ record, students: initialStudents }: MedicalRecordFormProps): ReactNode {
  const { t } = useTranslation();
  const closeForm = useMountedCallback(navigateBack);
  const { runCommand, refusal } = useSaveCommand('saveMedicalRecord', closeForm, t('records.medical.saved'));
  // Fields are bound by index, so a live change to the list would put one student's name on another's section.
  const [students] = useState(initialStudents);
  const { control, handleSubmit, formState } = useSchemaForm(medicalRecordFormSchema, {
    emergencyPhone: record?.emergencyPhone ?? '',
    sections: students.map(({ id }) => findMedicalSection(record, id) ?? createEmptyMedicalSection(id)),
  });
  const bloodTypeOptions = BLOOD_TYPES.map((value) => ({
    value,
    label: value === 'unknown' ? t('records.medical.unknownBloodType') : value,
  }));

  const submitForm = handleSubmit(runCommand);

  return (
    <FormScreen title={t('records.medical.title')} formState={formState} refusal={refusal} onSubmit={submitForm}>
      <Notice tone="link" icon="shield-checkmark" message={t('records.medical.privacy')} />
      <Card>
        <FormTextField
          control={control}
          name="emergencyPhone"
          label={t('records.medical.emergencyPhone')}
          hint={t('records.medical.emergencyPhoneHint')}
          keyboardType="phone-pad"
          autoComplete="tel"
          returnKeyType="done"
        />
      </Card>
      {students.length === 0 && (
        <Row icon="school-outline" title={t('home.noStudents.title')} subtitle={t('home.noStudents.message')} />
      )}
      {students.map((student, index) => (
        <Card key={student.id} role="group" aria-label={student.name}>
          <StudentHeading student={student} />
          {(['allergies', 'conditions'] as const).map((fieldName) => (
            <FormTextField
              key={fieldName}
              control={control}
              name={`sections.${index}.${fieldName}`}
              label={t(`records.medical.${fieldName}`)}
              placeholder={t(`records.medical.${fieldName}Placeholder`)}
              multiline
            />
          ))}
          <FormField control={control} name={`sections.${index}.bloodType`}>
            {(field) => <SelectField {...field} label={t('records.medical.bloodType')} options={bloodTypeOptions} />}
          </FormField>
        </Card>
      ))}
      <SavedAtCaption record={record} />
    </FormScreen>
  );
}
