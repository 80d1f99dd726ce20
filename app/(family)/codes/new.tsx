import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthorizationFormGuard } from '@/components/authorizations/authorization-form-guard';
import { ValidityField } from '@/components/authorizations/validity-field';
import { getInitialStudentIds, StudentPicker } from '@/components/family/student-picker';
import { FormScreen } from '@/components/school/form-screen';
import { NameField } from '@/components/school/name-field';
import { FormField } from '@/components/ui/form-field';
import { PhotoField } from '@/components/ui/photo-field';
import { Row } from '@/components/ui/row';
import { SegmentedField } from '@/components/ui/segmented-field';
import { PICKUP_CODE_KINDS } from '@/domain/authorizations/commands';
import type { Student } from '@/domain/school/student';
import { usePickupCodeForm } from '@/hooks/authorizations/use-pickup-code-form';

function PickupCodeForm({ title, students }: { title: string; students: Student[] }): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, refusal } = usePickupCodeForm(getInitialStudentIds(students));
  const { control, formState } = form;
  const personName = useWatch({ control, name: 'personName' });
  const kindOptions = PICKUP_CODE_KINDS.map((kind) => ({
    value: kind,
    label: t(`authorizations.form.kinds.${kind}.label`),
  }));

  return (
    <FormScreen
      title={title}
      submitLabel={t('authorizations.form.submit')}
      formState={formState}
      refusal={refusal}
      onSubmit={submitForm}
    >
      <Row
        icon="car-outline"
        title={t('authorizations.carpool.prompt')}
        subtitle={t('authorizations.carpool.promptHint')}
        onPress={() => router.replace('/codes/carpool')}
      />
      <FormField control={control} name="studentIds">
        {(field) => <StudentPicker {...field} label={t('authorizations.form.students')} students={students} />}
      </FormField>
      <FormField control={control} name="kind">
        {({ value, onChange }) => (
          <SegmentedField
            label={t('authorizations.form.kind')}
            hint={t(`authorizations.form.kinds.${value}.hint`)}
            options={kindOptions}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <NameField control={control} name="personName" label={t('authorizations.form.name')} />
      <FormField control={control} name="photo">
        {(field) => (
          <PhotoField
            {...field}
            personName={personName}
            label={t('authorizations.form.photo')}
            hint={t('authorizations.form.photoHint')}
          />
        )}
      </FormField>
      <FormField control={control} name="validity">
        {({ value, onChange }) => <ValidityField value={value} onChange={onChange} />}
      </FormField>
    </FormScreen>
  );
}

export default function NewPickupCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('gate.authorizationKinds.temporary');
  return (
    <AuthorizationFormGuard title={title}>
      {(students) => <PickupCodeForm title={title} students={students} />}
    </AuthorizationFormGuard>
  );
}
