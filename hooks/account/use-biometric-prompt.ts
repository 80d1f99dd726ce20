import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services-context';

/** Returns a function that shows the system's prompt and resolves with whether the user was recognized. */
export function useBiometricPrompt(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  return () => biometrics.authenticateUser({ prompt: t('launch.lock.prompt'), cancel: t('common.cancel') });
}
