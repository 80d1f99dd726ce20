import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSubmitButton } from '@/components/account/account-submit-button';
import { IntroCard } from '@/components/account/intro-card';
import { RegistrationCodeCard } from '@/components/account/registration-code-card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/contexts/services-context';
import type { RedemptionOutput } from '@/domain/account/redemption';
import { useAccountRequest } from '@/hooks/account/use-account-request';
import { showToast } from '@/stores/toast-store';

/** Shows a new relative their registration code before the sign-in, which closes this route group. */
export function JoinedScreen({ customToken, registrationCode }: RedemptionOutput<'joinFamily'>): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const request = useAccountRequest();
  // A back gesture would lose the code. After a refused sign-in, it leads to the password form.
  usePreventRemove(request.refusal === null, () => showToast(t('account.ownCode.shownOnce'), 'warning'));

  const footer = (
    <AccountSubmitButton
      label={t('account.ownCode.confirm')}
      request={request}
      onPress={() => request.sendRequest(() => auth.signInWithToken(customToken))}
    />
  );
  return (
    <Screen isTab title={t('signUp.join.title')} footer={footer} hasConnectionBanner={false}>
      <IntroCard icon="key-outline" title={t('signUp.join.codeTitle')} message={t('signUp.join.codeMessage')} />
      <RegistrationCodeCard label={t('account.ownCode.label')} code={registrationCode} />
      <Notice tone="warning" message={t('account.ownCode.shownOnce')} />
    </Screen>
  );
}
