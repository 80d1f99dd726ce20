import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/stores/toast-store';
import { Button } from './button';

export function CopyButton({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();

  async function copyText(): Promise<void> {
    if (await setStringAsync(text)) showToast(t('common.copied'));
  }

  return <Button isCompact variant="secondary" icon="copy-outline" label={t('common.copy')} onPress={copyText} />;
}
