import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, NewPasswordField } from '@/components/account/account-fields';
import { AccountSubmitButton } from '@/components/account/account-submit-button';
import { IntroCard } from '@/components/account/intro-card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { registrationFormSchema } from '@/domain/account/redemption';
import { getFirstName } from '@/domain/text/names';
import { useRedemption } from '@/hooks/account/use-redemption';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import type { CheckedCode } from './registration-code-step';
import { StepScreen } from './step-screen';

export function RegistrationDetailsStep({ code, name, maskedEmail, schoolName }: CheckedCode): ReactNode {
  const { t } = useTranslation();
  const { request, redeemAndSignIn } = useRedemption();
  const { control, handleSubmit, setFocus } = useSchemaForm(registrationFormSchema, {
    email: maskedEmail === null ? '' : null,
    password: '',
  });
  const submitForm = handleSubmit((values) => redeemAndSignIn('register', { ...values, code }));

  return (
    <StepScreen
      title={t('signUp.register.title')}
      step="details"
      footer={<AccountSubmitButton label={t('signUp.register.action')} request={request} onPress={submitForm} />}
    >
      <IntroCard
        icon="person-outline"
        title={t('signUp.register.welcome', { name: getFirstName(name) })}
        message={t('signUp.register.detailsMessage', { schoolName })}
      >
        {maskedEmail === null ? (
          <EmailField
            control={control}
            name="email"
            hint={t('signUp.emailHint')}
            onSubmitEditing={() => setFocus('password')}
          />
        ) : (
          <Notice tone="link" icon="mail-outline" message={t('signUp.register.knownEmail', { maskedEmail })} />
        )}
        <NewPasswordField control={control} name="password" onSubmitEditing={submitForm} />
      </IntroCard>
      <Text variant="caption" color="muted" isCentered>
        {t('signUp.register.keepCode', { name })}
      </Text>
    </StepScreen>
  );
}
