import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RegistrationCodeField } from '@/components/account/account-fields';
import { AccountSubmitButton } from '@/components/account/account-submit-button';
import { IntroCard } from '@/components/account/intro-card';
import { Button } from '@/components/ui/button';
import { type RedemptionOutput, registrationCodeFormSchema } from '@/domain/account/redemption';
import { useRedemption } from '@/hooks/account/use-redemption';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { StepScreen } from './step-screen';

export type CheckedCode = RedemptionOutput<'checkRegistrationCode'> & { code: string };

export function RegistrationCodeStep({ onChecked }: { onChecked(checkedCode: CheckedCode): void }): ReactNode {
  const { t } = useTranslation();
  const { request, redeemCode } = useRedemption();
  const { control, handleSubmit } = useSchemaForm(registrationCodeFormSchema, { code: '' });
  const submitForm = handleSubmit(async ({ code }) => {
    const result = await redeemCode('checkRegistrationCode', { code });
    if (result.isAccepted) onChecked({ ...result.output, code });
  });

  const footer = (
    <>
      <AccountSubmitButton label={t('common.continue')} request={request} onPress={submitForm} />
      {request.refusal?.reason === 'alreadySignedUp' && (
        <Button variant="secondary" label={t('signUp.recover.action')} onPress={() => router.replace('/recover')} />
      )}
    </>
  );
  return (
    <StepScreen title={t('signUp.register.title')} step="code" footer={footer}>
      <IntroCard
        icon="mail-open-outline"
        title={t('signUp.register.codeTitle')}
        message={t('signUp.register.codeMessage')}
      >
        <RegistrationCodeField
          control={control}
          name="code"
          autoFocus
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </IntroCard>
    </StepScreen>
  );
}
