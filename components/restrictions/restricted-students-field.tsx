import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/form-field';
import { MultiSelectField } from '@/components/ui/select-field';
import { useStudentOptions } from '@/hooks/attendance/use-student-options';
import type { RestrictionControl } from '@/hooks/restrictions/use-restriction-form';

export function RestrictedStudentsField({ control }: { control: RestrictionControl }): ReactNode {
  const { t } = useTranslation();
  const options = useStudentOptions();
  return (
    <FormField control={control} name="studentIds">
      {(field) => <MultiSelectField {...field} label={t('restrictions.form.students')} options={options} />}
    </FormField>
  );
}
