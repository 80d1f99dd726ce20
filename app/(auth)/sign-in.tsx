import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CurrentPasswordField, EmailField } from '@/components/account/account-fields';
import { AccountSubmitButton } from '@/components/account/account-submit-button';
import { BrandHero } from '@/components/account/brand-hero';
import { TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/contexts/services-context';
import { useAppStores } from '@/contexts/stores-context';
import { signInFormSchema } from '@/domain/account/sign-in-form';
import { useAccountRequest } from '@/hooks/account/use-account-request';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const wasRevoked = useStore(useAppStores().session, (state) => state.wasRevoked);
  const request = useAccountRequest();
  const { control, handleSubmit, setFocus } = useSchemaForm(signInFormSchema, { email: '', password: '' });
  const submitForm = handleSubmit(({ email, password }) => request.sendRequest(() => auth.signIn(email, password)));

  return (
    <Screen hero={<BrandHero />} hasConnectionBanner={false}>
      {wasRevoked && <Notice tone="warning" message={t('account.sessionRevoked')} />}
      <Card>
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
        <CurrentPasswordField control={control} name="password" onSubmitEditing={submitForm} />
        <AccountSubmitButton label={t('account.signIn')} request={request} onPress={submitForm} />
        <TextButton label={t('signUp.recover.link')} onPress={() => router.navigate('/recover')} />
      </Card>
      <Row
        icon="key-outline"
        title={t('signUp.register.link')}
        subtitle={t('signUp.register.linkHint')}
        onPress={() => router.navigate('/register')}
      />
      <Row
        icon="people-outline"
        title={t('signUp.join.link')}
        subtitle={t('signUp.join.linkHint')}
        onPress={() => router.navigate('/join')}
      />
    </Screen>
  );
}
