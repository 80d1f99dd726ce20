import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { CurrentPasswordField } from '@/components/account/account-fields';
import { AccountSubmitButton } from '@/components/account/account-submit-button';
import { BrandHero } from '@/components/account/brand-hero';
import { SignOutButton } from '@/components/account/sign-out-button';
import { Button, TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAppStores } from '@/contexts/stores-context';
import { useBiometricPrompt } from '@/hooks/account/use-biometric-prompt';
import { usePasswordCheck } from '@/hooks/account/use-password-check';
import { BlockingScreen } from './blocking-screen';

function PasswordForm({ onVerified }: { onVerified(): void }): ReactNode {
  const { t } = useTranslation();
  const { control, request, submitForm } = usePasswordCheck(onVerified);

  return (
    <>
      <CurrentPasswordField control={control} name="password" onSubmitEditing={submitForm} />
      <AccountSubmitButton label={t('launch.lock.unlock')} request={request} onPress={submitForm} />
    </>
  );
}

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { unlock } = useAppStores().session.lock;
  const showPrompt = useBiometricPrompt();
  const [isPasswordOffered, setIsPasswordOffered] = useState(false);

  const unlockWithBiometrics = useLatestCallback(async () => {
    if (await showPrompt()) unlock();
    else setIsPasswordOffered(true);
  });
  useEffect(() => void unlockWithBiometrics(), [unlockWithBiometrics]);

  return (
    <BlockingScreen hero={<BrandHero />}>
      <Card>
        <Text role="heading" variant="heading" isCentered>
          {t('launch.lock.title')}
        </Text>
        <Text color="secondary" isCentered>
          {t('launch.lock.message')}
        </Text>
        {isPasswordOffered && <PasswordForm onVerified={unlock} />}
        <Button
          variant={isPasswordOffered ? 'secondary' : 'primary'}
          icon="finger-print"
          label={t('launch.lock.useBiometrics')}
          onPress={unlockWithBiometrics}
        />
        {!isPasswordOffered && (
          <TextButton label={t('launch.lock.usePassword')} onPress={() => setIsPasswordOffered(true)} />
        )}
      </Card>
      {isPasswordOffered && <SignOutButton />}
    </BlockingScreen>
  );
}
