import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/stores/toast-store';
import { callPhone } from '@/utils/phone';
import { IconButton } from './icon-button';

/** Renders nothing for a person with no phone. */
export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useTranslation();

  async function startCall(): Promise<void> {
    if (!(await callPhone(phone))) showToast(t('common.callUnavailable', { phone }), 'warning');
  }

  return phone !== '' && <IconButton icon="call-outline" label={t('common.call', { name })} onPress={startCall} />;
}
