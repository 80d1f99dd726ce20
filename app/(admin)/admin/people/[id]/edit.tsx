import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContactFields } from '@/components/people/contact-fields';
import { FormScreen } from '@/components/school/form-screen';
import { RecordScreen } from '@/components/school/record-screen';
import { navigateBack } from '@/components/ui/header';
import type { User } from '@/domain/account/user';
import { personDetailsSchema } from '@/domain/people/forms';
import { usePerson } from '@/hooks/people/use-person';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

function PersonForm({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { id, name, relationship, phone, email, language } = user;
  const { runCommand, refusal } = useSaveCommand('updatePerson', useMountedCallback(navigateBack));
  const form = useSchemaForm(personDetailsSchema, {
    userId: id,
    name,
    relationship,
    phone,
    email: email ?? '',
    language,
  });
  return (
    <FormScreen
      title={t('people.edit')}
      formState={form.formState}
      refusal={refusal}
      onSubmit={form.handleSubmit((values) => runCommand(values))}
    >
      <FormProvider {...form}>
        <ContactFields isRelative={user.familyId !== null} isRegistered={user.registeredAt !== null} />
      </FormProvider>
    </FormScreen>
  );
}

export default function EditPersonScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('people.edit')} loadable={usePerson(id)}>
      {(user) => <PersonForm user={user} />}
    </RecordScreen>
  );
}
