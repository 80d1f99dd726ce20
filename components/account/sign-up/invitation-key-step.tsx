import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSubmitButton } from '@/components/account/account-submit-button';
import { IntroCard } from '@/components/account/intro-card';
import { FormTextField } from '@/components/ui/form-field';
import { invitationKeyFormSchema, type SchoolPreview } from '@/domain/account/redemption';
import { useRedemption } from '@/hooks/account/use-redemption';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { StepScreen } from './step-screen';

export type CheckedKey = SchoolPreview & { invitationKey: string };

export function InvitationKeyStep({ onChecked }: { onChecked(checkedKey: CheckedKey): void }): ReactNode {
  const { t } = useTranslation();
  const { request, redeemCode } = useRedemption();
  const { control, handleSubmit } = useSchemaForm(invitationKeyFormSchema, { key: '' });
  const submitForm = handleSubmit(async ({ key }) => {
    const result = await redeemCode('checkInvitationKey', { key });
    if (result.isAccepted) onChecked({ ...result.output, invitationKey: key });
  });

  return (
    <StepScreen
      title={t('signUp.join.title')}
      step="code"
      footer={<AccountSubmitButton label={t('common.continue')} request={request} onPress={submitForm} />}
    >
      <IntroCard icon="people-outline" title={t('signUp.join.keyTitle')} message={t('signUp.join.keyMessage')}>
        <FormTextField
          control={control}
          name="key"
          label={t('signUp.join.key')}
          icon="keypad-outline"
          placeholder="000 000"
          autoFocus
          keyboardType="number-pad"
          autoComplete="one-time-code"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </IntroCard>
    </StepScreen>
  );
}
