import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/form-field';
import { MultiSelectField } from '@/components/ui/select-field';
import { findById } from '@/domain/directory/directory';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import type { RestrictionControl } from '@/hooks/restrictions/use-restriction-form';
import { useEnrolledStudents } from '@/hooks/student-log/use-student-log';

export function RestrictedStudentsField({ control }: { control: RestrictionControl }): ReactNode {
  const { t } = useTranslation();
  const students = useEnrolledStudents();
  const groups = useGateCollection('groups');
  const options = useMemo(
    () =>
      students.map(({ id, name, groupId }) => ({
        value: id,
        label: name,
        description: findById(groups, groupId)?.name,
      })),
    [students, groups],
  );
  return (
    <FormField control={control} name="studentIds">
      {(field) => <MultiSelectField {...field} label={t('restrictions.form.students')} options={options} />}
    </FormField>
  );
}
