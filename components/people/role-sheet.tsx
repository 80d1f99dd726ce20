import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/school/form-sheet';
import { useAccount } from '@/contexts/account-context';
import type { User } from '@/domain/account/user';
import { getLastDay } from '@/domain/people/access-period';
import { roleChangeSchema, SCHOOL_ROLES } from '@/domain/people/forms';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { RoleFields } from './role-fields';

export function RoleSheet({ user, onClose }: { user: User; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useAccount().school;
  const { runCommand, refusal } = useSaveCommand('changePersonRole', onClose);
  const form = useSchemaForm(roleChangeSchema, {
    userId: user.id,
    role: SCHOOL_ROLES.find((role) => role === user.role),
    lastDay: getLastDay(user.validUntil, timeZone),
  });

  return (
    <FormSheet
      title={t('people.changeRole')}
      formState={form.formState}
      refusal={refusal}
      onSubmit={form.handleSubmit((values) => runCommand(values))}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <RoleFields roles={SCHOOL_ROLES} />
      </FormProvider>
    </FormSheet>
  );
}
