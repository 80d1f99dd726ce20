import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContactFields, createEmptyContact } from '@/components/people/contact-fields';
import { FormScreen } from '@/components/school/form-screen';
import { NameField } from '@/components/school/name-field';
import { Section } from '@/components/school/profile-layout';
import { Notice } from '@/components/ui/notice';
import { useAccount } from '@/contexts/account-context';
import { findById } from '@/domain/directory/directory';
import { newFamilySchema } from '@/domain/people/forms';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

export default function NewFamilyScreen(): ReactNode {
  const { t } = useTranslation();
  const { school } = useAccount();
  const { studentId = null } = useLocalSearchParams<{ studentId?: string }>();
  const student = findById(useGateCollection('students'), studentId);
  const { runCommand, refusal } = useSaveCommand(
    'createFamily',
    useMountedCallback(({ familyId }) => router.replace(`/admin/families/${familyId}`)),
    t('people.families.added'),
  );
  const form = useSchemaForm(newFamilySchema, { ...createEmptyContact(school.language), familyName: '', studentId });

  return (
    <FormScreen
      title={t('people.families.new')}
      formState={form.formState}
      refusal={refusal}
      onSubmit={form.handleSubmit((values) => runCommand(values))}
    >
      {student && <Notice tone="link" message={t('people.families.studentJoins', { name: student.name })} />}
      <NameField
        control={form.control}
        name="familyName"
        label={t('people.families.name')}
        hint={t('people.families.nameHint')}
        onNext={() => form.setFocus('name')}
      />
      <Section label={t('common.roles.master')}>
        <FormProvider {...form}>
          <ContactFields isRelative />
        </FormProvider>
      </Section>
    </FormScreen>
  );
}
