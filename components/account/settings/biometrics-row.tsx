import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { SwitchRow } from '@/components/ui/choice-rows';
import { Row } from '@/components/ui/row';
import { useServices } from '@/contexts/services-context';
import { useAppStores } from '@/contexts/stores-context';
import { useBiometricPrompt } from '@/hooks/account/use-biometric-prompt';
import { useAppResume } from '@/hooks/ui/use-app-resume';
import { showToast } from '@/stores/toast-store';
import { reportError } from '@/utils/report-error';

export function BiometricsRow(): ReactNode {
  const { t } = useTranslation();
  const { api, biometrics } = useServices();
  const { lock } = useAppStores().session;
  const isEnabled = useStore(lock, (state) => state.isEnabled);
  const showPrompt = useBiometricPrompt();
  const [isAvailable, setIsAvailable] = useState(true);

  const checkAvailability = useLatestCallback(() => void biometrics.isAvailable().then(setIsAvailable, reportError));
  useEffect(checkAvailability, [checkAvailability]);
  useAppResume(checkAvailability);

  async function changeSetting(biometricEnabled: boolean): Promise<void> {
    if (biometricEnabled && !(await showPrompt()))
      return showToast(t('account.settings.biometrics.notRecognized'), 'warning');
    lock.setEnabled(biometricEnabled);
    // The user document only records the choice, so the lock does not wait for a connection.
    void api.runCommand('updatePreferences', { biometricEnabled });
  }

  const rowProps = {
    icon: 'finger-print',
    title: t('account.settings.biometrics.title'),
    subtitle: t(isAvailable ? 'account.settings.biometrics.hint' : 'account.settings.biometrics.unavailable'),
  } as const;

  // A disabled switch would also dim the subtitle, which says how to enable it.
  if (!isAvailable && !isEnabled) return <Row {...rowProps} />;
  return <SwitchRow {...rowProps} isChecked={isEnabled} onChange={changeSetting} />;
}
