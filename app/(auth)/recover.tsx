import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, NewPasswordField, RegistrationCodeField } from '@/components/account/account-fields';
import { AccountSubmitButton } from '@/components/account/account-submit-button';
import { IntroCard } from '@/components/account/intro-card';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { recoveryFormSchema } from '@/domain/account/redemption';
import { useRedemption } from '@/hooks/account/use-redemption';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showToast } from '@/stores/toast-store';

export default function RecoverScreen(): ReactNode {
  const { t } = useTranslation();
  const { request, redeemAndSignIn } = useRedemption();
  const { control, handleSubmit, setFocus } = useSchemaForm(recoveryFormSchema, { code: '', email: '', password: '' });
  const submitForm = handleSubmit(async (values) => {
    if ((await redeemAndSignIn('recoverAccount', values)).isAccepted) showToast(t('account.settings.password.changed'));
  });

  const footer = (
    <>
      <AccountSubmitButton label={t('signUp.recover.action')} request={request} onPress={submitForm} />
      {request.refusal?.reason === 'notSignedUp' && (
        <Button variant="secondary" label={t('signUp.register.title')} onPress={() => router.replace('/register')} />
      )}
    </>
  );
  return (
    <Screen title={t('signUp.recover.title')} footer={footer} hasConnectionBanner={false}>
      <IntroCard icon="lock-open-outline" title={t('signUp.recover.heading')} message={t('signUp.recover.message')}>
        <RegistrationCodeField
          control={control}
          name="code"
          hint={t('signUp.recover.codeHint')}
          onSubmitEditing={() => setFocus('email')}
        />
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
        <NewPasswordField control={control} name="password" onSubmitEditing={submitForm} />
      </IntroCard>
      <Text variant="caption" color="muted" isCentered>
        {t('signUp.recover.effects')}
      </Text>
    </Screen>
  );
}
