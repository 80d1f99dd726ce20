import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CodeText } from '@/components/ui/code-text';
import { Text } from '@/components/ui/text';
import { formatCode } from '@/domain/codes/code';
import { showToast } from '@/stores/toast-store';

export function RegistrationCodeCard({ label, code }: { label: string; code: string }): ReactNode {
  const { t } = useTranslation();
  const formattedCode = formatCode(code);

  async function copyCode(): Promise<void> {
    if (await setStringAsync(formattedCode)) showToast(t('common.copied'));
  }

  return (
    <Card borderColor="accent">
      <Text variant="section" color="muted" isCentered>
        {label}
      </Text>
      <CodeText code={formattedCode} />
      <Button isCompact variant="secondary" icon="copy-outline" label={t('common.copy')} onPress={copyCode} />
    </Card>
  );
}
