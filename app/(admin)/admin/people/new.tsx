import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContactFields, createEmptyContact } from '@/components/people/contact-fields';
import { RoleFields } from '@/components/people/role-fields';
import { FormScreen } from '@/components/school/form-screen';
import { useFamilyOptions } from '@/components/school/use-record-options';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { SelectField } from '@/components/ui/select-field';
import { useAccount } from '@/contexts/account-context';
import { NEW_PERSON_ROLES, newPersonSchema } from '@/domain/people/forms';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

export default function NewPersonScreen(): ReactNode {
  const { t } = useTranslation();
  const { school } = useAccount();
  const { familyId = null } = useLocalSearchParams<{ familyId?: string }>();
  const familyOptions = useFamilyOptions();
  const { runCommand, refusal } = useSaveCommand(
    'createPerson',
    useMountedCallback(({ userId }) => router.replace(`/admin/people/${userId}`)),
    t('people.added'),
  );
  const form = useSchemaForm(newPersonSchema, {
    ...createEmptyContact(school.language),
    role: familyId ? 'relative' : 'staff',
    familyId,
    lastDay: null,
  });
  const isRelative = useWatch({ control: form.control, name: 'role' }) === 'relative';

  return (
    <FormScreen
      title={t('people.new')}
      formState={form.formState}
      refusal={refusal}
      onSubmit={form.handleSubmit((values) => runCommand(values))}
    >
      <FormProvider {...form}>
        <RoleFields roles={NEW_PERSON_ROLES} />
        {isRelative && (
          <FormField control={form.control} name="familyId">
            {(field) => (
              <SelectField
                {...field}
                label={t('people.families.title')}
                hint={familyOptions.find(({ value }) => value === field.value)?.description}
                options={familyOptions}
              />
            )}
          </FormField>
        )}
        {isRelative && familyOptions.length === 0 && (
          <Button
            variant="secondary"
            icon="add"
            label={t('people.families.add')}
            onPress={() => router.push('/admin/families/new')}
          />
        )}
        <ContactFields isRelative={isRelative} />
      </FormProvider>
    </FormScreen>
  );
}
