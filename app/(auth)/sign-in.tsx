import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSubmitButton } from '@/components/account/account-submit-button';
import { BrandHero } from '@/components/account/brand-hero';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-field';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/contexts/services-context';
import { signInFormSchema } from '@/domain/account/sign-in-form';
import { useAccountRequest } from '@/hooks/account/use-account-request';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const request = useAccountRequest();
  const { control, handleSubmit, setFocus } = useSchemaForm(signInFormSchema, { email: '', password: '' });
  const submitForm = handleSubmit(({ email, password }) => request.sendRequest(() => auth.signIn(email, password)));

  return (
    <Screen hero={<BrandHero />} hasConnectionBanner={false}>
      <Card>
        <FormTextField
          control={control}
          name="email"
          label={t('account.email')}
          keyboardType="email-address"
          autoComplete="email"
          textContentType="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label={t('account.password')}
          secureTextEntry
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <AccountSubmitButton label={t('account.signIn')} request={request} onPress={submitForm} />
      </Card>
    </Screen>
  );
}
