import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import type { Option } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import { useAccount } from '@/contexts/account-context';
import type { User } from '@/domain/account/user';
import { findById } from '@/domain/directory/directory';
import { sortByName } from '@/domain/text/search';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import type { RestrictionControl } from '@/hooks/restrictions/use-restriction-form';
import { joinDetails } from '@/utils/format';

type AccountOption = Option<string> & { user: User };

/** Every account but the admin's own. The relatives of `studentIds` come first. */
function useAccountOptions(studentIds: readonly string[]): AccountOption[] {
  const { t } = useTranslation();
  const adminId = useAccount().user.id;
  const users = useGateCollection('users');
  const students = useGateCollection('students');
  const families = useGateCollection('families');

  return useMemo(() => {
    const familyIds = studentIds.flatMap((studentId) => students.get(studentId)?.familyId ?? []);
    const isRelative = ({ familyId }: User): boolean => familyId !== null && familyIds.includes(familyId);
    return sortByName([...users.values()].filter(({ id, status }) => id !== adminId && status !== 'deleted'))
      .sort((first, second) => Number(isRelative(second)) - Number(isRelative(first)))
      .map((user) => {
        const family = findById(families, user.familyId);
        const familyName = family && t('common.familyName', { name: family.name });
        const description = joinDetails(t(`common.roles.${user.role}`), familyName);
        return { value: user.id, label: user.name, description, user };
      });
  }, [t, adminId, users, students, families, studentIds]);
}

interface RestrictedAccountFieldsProps {
  control: RestrictionControl;
  onAccountChange(): void;
}

export function RestrictedAccountFields({ control, onAccountChange }: RestrictedAccountFieldsProps): ReactNode {
  const { t } = useTranslation();
  const options = useAccountOptions(useWatch({ control, name: 'studentIds' }));
  const user = findById(useGateCollection('users'), useWatch({ control, name: 'userId' }));
  const master = user?.role === 'master' ? user : null;
  const successorOptions = options.filter(
    ({ user: { id, familyId, status } }) => familyId === master?.familyId && id !== master.id && status === 'active',
  );

  return (
    <>
      <FormField control={control} name="userId">
        {(field) => (
          <SelectField
            {...field}
            label={t('restrictions.form.account')}
            hint={t('restrictions.form.accountHint')}
            options={options}
            onChange={(userId) => {
              onAccountChange();
              field.onChange(userId);
            }}
          />
        )}
      </FormField>
      {master && successorOptions.length > 0 && (
        <FormField control={control} name="successorId">
          {(field) => (
            <SelectField
              {...field}
              label={t('restrictions.form.successor')}
              hint={t('restrictions.form.successorHint', { name: master.name })}
              options={successorOptions}
            />
          )}
        </FormField>
      )}
      {master && successorOptions.length === 0 && (
        <>
          <Notice tone="danger" message={t('restrictions.form.noSuccessor', { name: master.name })} />
          <Button
            variant="secondary"
            icon="people-outline"
            label={t('restrictions.form.openFamily')}
            onPress={() => router.push(`/admin/families/${master.familyId}`)}
          />
        </>
      )}
    </>
  );
}
