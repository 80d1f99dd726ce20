import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LanguageField } from '@/components/school/language-field';
import { NameField } from '@/components/school/name-field';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { SelectField } from '@/components/ui/select-field';
import { type Relationship, RELATIONSHIPS } from '@/domain/account/user';
import type { Language } from '@/domain/database/fields';
import type { ContactValues } from '@/domain/people/forms';

export function createEmptyContact(language: Language): ContactValues {
  return { name: '', relationship: null, phone: '', email: '', language };
}

interface ContactFieldsProps {
  isRelative: boolean;
  /** A registered person signs in with their e-mail and chooses their own language. */
  isRegistered?: boolean;
}

/** Requires a `FormProvider` whose values include `ContactValues`. */
export function ContactFields({ isRelative, isRegistered = false }: ContactFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ContactValues>();
  const relationshipOptions = RELATIONSHIPS.map((value) => ({ value, label: t(`common.relationships.${value}`) }));

  // Autofill is off because it would offer the admin's own details.
  return (
    <>
      <NameField control={control} name="name" label={t('school.fullName')} onNext={() => setFocus('phone')} />
      {isRelative && (
        <FormField control={control} name="relationship">
          {(field) => (
            <SelectField<Relationship> {...field} label={t('people.relationship')} options={relationshipOptions} />
          )}
        </FormField>
      )}
      <FormTextField
        control={control}
        name="phone"
        label={t('people.phone')}
        hint={t('people.phoneHint')}
        keyboardType="phone-pad"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('people.email')}
        hint={t(isRegistered ? 'reasons.signInEmailLocked' : 'people.emailHint')}
        icon={isRegistered ? 'lock-closed-outline' : undefined}
        editable={!isRegistered}
        keyboardType="email-address"
        returnKeyType="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {!isRegistered && (
        <FormField control={control} name="language">
          {(field) => <LanguageField {...field} label={t('people.letterLanguage')} />}
        </FormField>
      )}
    </>
  );
}
