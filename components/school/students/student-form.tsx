import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/school/form-screen';
import { NameField } from '@/components/school/name-field';
import { OptionalSelectField } from '@/components/school/optional-select-field';
import { useExitScheduleOptions, useFamilyOptions, useGroupOptions } from '@/components/school/use-record-options';
import { SwitchRow } from '@/components/ui/choice-rows';
import { FormField, FormTextField } from '@/components/ui/form-field';
import type { Refusal } from '@/domain/commands/result';
import { studentFormSchema, type StudentFormValues } from '@/domain/school/forms';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

interface StudentFormProps {
  /** Only `new` has the family field. Moving a student is a separate, confirmed action. */
  mode: 'new' | 'edit';
  defaultValues: StudentFormValues;
  refusal: Refusal | null;
  onSubmit(values: StudentFormValues): Promise<unknown>;
}

export function StudentForm({ mode, defaultValues, refusal, onSubmit }: StudentFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(studentFormSchema, defaultValues);
  const groupOptions = useGroupOptions();
  const exitScheduleOptions = useExitScheduleOptions();
  const familyOptions = useFamilyOptions();

  return (
    <FormScreen
      title={t(`school.students.${mode}`)}
      formState={formState}
      refusal={refusal}
      onSubmit={handleSubmit((values) => onSubmit(values))}
    >
      <NameField control={control} name="name" label={t('school.fullName')} />
      <FormField control={control} name="groupId">
        {(field) => (
          <OptionalSelectField
            {...field}
            label={t('school.students.group')}
            nullLabel={t('school.students.filters.noGroup')}
            options={groupOptions}
          />
        )}
      </FormField>
      <FormField control={control} name="exitScheduleId">
        {(field) => (
          <OptionalSelectField
            {...field}
            label={t('school.students.exitSchedule')}
            nullLabel={t('school.students.filters.noExitSchedule')}
            options={exitScheduleOptions}
          />
        )}
      </FormField>
      {mode === 'new' && (
        <FormField control={control} name="familyId">
          {(field) => (
            <OptionalSelectField
              {...field}
              label={t('school.students.family')}
              hint={
                familyOptions.find(({ value }) => value === field.value)?.description ?? t('school.students.familyHint')
              }
              nullLabel={t('school.students.filters.noFamily')}
              options={familyOptions}
            />
          )}
        </FormField>
      )}
      <FormTextField
        control={control}
        name="externalId"
        label={t('school.students.externalId')}
        hint={t('school.students.externalIdHint')}
        autoCapitalize="none"
        returnKeyType="done"
        autoCorrect={false}
      />
      <FormField control={control} name="mayLeaveAlone">
        {({ value, onChange }) => (
          <SwitchRow
            title={t('school.students.mayLeaveAlone')}
            subtitle={t('school.students.mayLeaveAloneHint')}
            isChecked={value}
            onChange={onChange}
          />
        )}
      </FormField>
    </FormScreen>
  );
}
