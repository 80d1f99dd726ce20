import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFamilyOptions, useHolderOptions } from '@/components/authorizations/use-standing-options';
import { StudentPicker } from '@/components/family/student-picker';
import { FormScreen } from '@/components/school/form-screen';
import { DateField } from '@/components/ui/date-time-fields';
import { FormField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { SelectField } from '@/components/ui/select-field';
import { standingAuthorizationSchema } from '@/domain/authorizations/commands';
import { MAX_STANDING_DAY_COUNT } from '@/domain/authorizations/validity';
import { addDays } from '@/domain/time/school-time';
import { useCommand } from '@/hooks/data/use-command';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showToast } from '@/stores/toast-store';

const DEFAULT_DAY_COUNT = 90;

export default function NewStandingAuthorizationScreen(): ReactNode {
  const { t } = useTranslation();
  const closeForm = useMountedCallback(navigateBack);
  const today = useSchoolDay();
  const directoryStatus = useDirectoryStatus();
  const holderOptions = useHolderOptions();
  const familyOptions = useFamilyOptions();
  const { runCommand, refusal } = useCommand('createStandingAuthorization');
  const { control, formState, handleSubmit, setValue } = useSchemaForm(standingAuthorizationSchema, {
    holderUserId: '',
    familyId: '',
    studentIds: [],
    lastDay: addDays(today, DEFAULT_DAY_COUNT),
  });
  const [holderUserId, familyId] = useWatch({ control, name: ['holderUserId', 'familyId'] });
  const holderDescription = holderOptions.find(({ value }) => value === holderUserId)?.description;
  const students = familyOptions.find(({ value }) => value === familyId)?.students;

  function selectFamily(selectedFamilyId: string): void {
    setValue('familyId', selectedFamilyId, { shouldDirty: true, shouldValidate: true });
    setValue('studentIds', []);
  }

  const submitForm = handleSubmit(async (values) => {
    const result = await runCommand(values);
    if (!result.isAccepted) return;
    showToast(t('authorizations.admin.created'));
    closeForm();
  });

  return (
    <FormScreen
      title={t('gate.authorizationKinds.standing')}
      submitLabel={t('authorizations.admin.submit')}
      prerequisite={directoryStatus}
      formState={formState}
      refusal={refusal}
      onSubmit={submitForm}
    >
      <Notice tone="link" message={t('authorizations.admin.explanation')} />

      <FormField control={control} name="holderUserId">
        {(field) => (
          <SelectField
            {...field}
            label={t('authorizations.admin.holder')}
            hint={holderDescription}
            options={holderOptions}
          />
        )}
      </FormField>
      <FormField control={control} name="familyId">
        {(field) => (
          <SelectField
            {...field}
            label={t('authorizations.admin.family')}
            options={familyOptions}
            onChange={selectFamily}
          />
        )}
      </FormField>
      {students && (
        <FormField control={control} name="studentIds">
          {(field) => <StudentPicker {...field} label={t('authorizations.form.students')} students={students} />}
        </FormField>
      )}
      <FormField control={control} name="lastDay">
        {(field) => (
          <DateField
            {...field}
            label={t('authorizations.admin.lastDay')}
            hint={t('authorizations.admin.lastDayHint')}
            minDay={today}
            maxDay={addDays(today, MAX_STANDING_DAY_COUNT)}
          />
        )}
      </FormField>
    </FormScreen>
  );
}
