import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, NewPasswordField, OwnPhoneField } from '@/components/account/account-fields';
import { AccountSubmitButton } from '@/components/account/account-submit-button';
import { IntroCard } from '@/components/account/intro-card';
import { RelationshipField } from '@/components/account/relationship-field';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { joinFormSchema, type RedemptionOutput } from '@/domain/account/redemption';
import { useLanguage } from '@/hooks/account/use-language';
import { useRedemption } from '@/hooks/account/use-redemption';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { StepScreen } from './step-screen';

const EMPTY_FORM = { name: '', relationship: undefined, phone: '', email: '', password: '' };

interface JoinDetailsStepProps {
  invitationKey: string;
  onJoined(grant: RedemptionOutput<'joinFamily'>): void;
}

export function JoinDetailsStep({ invitationKey, onJoined }: JoinDetailsStepProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { request, redeemCode } = useRedemption();
  const { control, handleSubmit, setFocus, formState } = useSchemaForm(joinFormSchema, EMPTY_FORM);
  const submitForm = handleSubmit(async (values) => {
    const result = await redeemCode('joinFamily', { ...values, key: invitationKey, language });
    if (result.isAccepted) onJoined(result.output);
  });

  return (
    <StepScreen
      title={t('signUp.join.title')}
      step="details"
      footer={<AccountSubmitButton label={t('signUp.join.action')} request={request} onPress={submitForm} />}
    >
      <IntroCard icon="person-outline" title={t('signUp.join.detailsTitle')} message={t('signUp.join.detailsMessage')}>
        <FormTextField
          control={control}
          name="name"
          label={t('signUp.join.name')}
          hint={t('signUp.join.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <FormField control={control} name="relationship">
          {(field) => <RelationshipField {...field} label={t('signUp.relationship')} />}
        </FormField>
        <OwnPhoneField
          control={control}
          name="phone"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
        <EmailField
          control={control}
          name="email"
          hint={t('signUp.emailHint')}
          onSubmitEditing={() => setFocus('password')}
        />
        <NewPasswordField control={control} name="password" onSubmitEditing={submitForm} />
      </IntroCard>
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </StepScreen>
  );
}
