import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthorizationFormGuard } from '@/components/authorizations/authorization-form-guard';
import { ValidityField } from '@/components/authorizations/validity-field';
import { getInitialStudentIds, StudentPicker } from '@/components/family/student-picker';
import { FormScreen } from '@/components/school/form-screen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormField, FormTextField } from '@/components/ui/form-field';
import type { Student } from '@/domain/school/student';
import { useCarpoolForm } from '@/hooks/authorizations/use-carpool-form';

function CarpoolForm({ title, students }: { title: string; students: Student[] }): ReactNode {
  const { t } = useTranslation();
  const { form, lookUpHolder, lookupRefusal, confirmation } = useCarpoolForm(getInitialStudentIds(students));
  const { control, formState } = form;

  return (
    <FormScreen
      title={title}
      submitLabel={t('common.continue')}
      formState={formState}
      refusal={lookupRefusal}
      onSubmit={lookUpHolder}
    >
      <FormTextField
        control={control}
        name="credentialId"
        label={t('authorizations.carpool.credentialId')}
        hint={t('authorizations.carpool.credentialIdHint')}
        icon="id-card-outline"
        keyboardType="number-pad"
        autoComplete="off"
        returnKeyType="done"
      />
      <FormField control={control} name="studentIds">
        {(field) => <StudentPicker {...field} label={t('authorizations.form.students')} students={students} />}
      </FormField>
      <FormField control={control} name="validity">
        {({ value, onChange }) => <ValidityField value={value} onChange={onChange} />}
      </FormField>
      {confirmation && (
        <ConfirmSheet
          title={t('authorizations.carpool.confirmTitle', { name: confirmation.name })}
          message={t('authorizations.carpool.confirmMessage', { name: confirmation.name })}
          confirmLabel={t('authorizations.carpool.confirm')}
          variant="primary"
          isPending={formState.isSubmitting}
          refusal={confirmation.refusal}
          onConfirm={confirmation.onConfirm}
          onClose={confirmation.onClose}
        />
      )}
    </FormScreen>
  );
}

export default function NewCarpoolScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('gate.authorizationKinds.carpool');
  return (
    <AuthorizationFormGuard title={title}>
      {(students) => <CarpoolForm title={title} students={students} />}
    </AuthorizationFormGuard>
  );
}
