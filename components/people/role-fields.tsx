import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/date-time-fields';
import { FormField } from '@/components/ui/form-field';
import { SelectField } from '@/components/ui/select-field';
import { MAX_LAST_DAY, type NEW_PERSON_ROLES } from '@/domain/people/forms';
import { useSchoolDay } from '@/hooks/time/use-school-day';

type AssignableRole = (typeof NEW_PERSON_ROLES)[number];

/** Requires a `FormProvider` whose values include `role` and `lastDay`. */
export function RoleFields({ roles }: { roles: readonly AssignableRole[] }): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolDay();
  const { control } = useFormContext<{ role: AssignableRole; lastDay: string | null }>();
  const role = useWatch({ control, name: 'role' });
  const options = roles.map((value) => ({
    value,
    label: t(`common.roles.${value}`),
    description: t(`people.roleDescriptions.${value}`),
  }));

  return (
    <>
      <FormField control={control} name="role">
        {(field) => (
          <SelectField
            {...field}
            label={t('people.role')}
            hint={t(`people.roleDescriptions.${role}`)}
            options={options}
          />
        )}
      </FormField>
      {role === 'temporary' && (
        <FormField control={control} name="lastDay">
          {(field) => <DateField {...field} label={t('people.lastDay')} minDay={today} maxDay={MAX_LAST_DAY} />}
        </FormField>
      )}
    </>
  );
}
