import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/form-field';
import type { TextFieldProps } from '@/components/ui/text-field';

interface AccountFieldProps<Values extends FieldValues, Output> extends Partial<TextFieldProps> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues, Output>(props: AccountFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.email')}
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.password')}
      secureTextEntry
      autoComplete="current-password"
      returnKeyType="go"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.newPassword')}
      hint={t('account.newPasswordHint')}
      secureTextEntry
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}

export function RegistrationCodeField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.registrationCode')}
      icon="key-outline"
      placeholder="XXXX-XXXX"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function OwnPhoneField<Values extends FieldValues, Output>(props: AccountFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('credential.phone.label')}
      hint={t('credential.phone.hint')}
      keyboardType="phone-pad"
      autoComplete="tel"
      returnKeyType="done"
      {...props}
    />
  );
}
