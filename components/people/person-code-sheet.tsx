import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CodeText } from '@/components/ui/code-text';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { User } from '@/domain/account/user';
import { formatCode } from '@/domain/codes/code';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { showToast } from '@/stores/toast-store';

/** Issues a registration code and shows it once. */
export function PersonCodeSheet({ user, onClose }: { user: User; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { runCommand, isPending, refusal } = useSaveCommand(
    'issuePersonCode',
    (output) => setCode(formatCode(output.code)),
    t('people.code.issued'),
  );

  async function copyCode(): Promise<void> {
    if (await setStringAsync(code)) showToast(t('common.copied'));
  }

  if (code === '') {
    return (
      <ConfirmSheet
        variant="primary"
        title={t('people.code.title')}
        message={t(user.registeredAt === null ? 'people.code.forRegistration' : 'people.code.forRecovery', {
          name: user.name,
        })}
        confirmLabel={t('people.code.issue')}
        isPending={isPending}
        refusal={refusal}
        onConfirm={() => runCommand({ userId: user.id })}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      hasUnsavedInput
      title={t('people.code.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Card borderColor="accent">
        <Text variant="section" color="muted" isCentered>
          {user.name}
        </Text>
        <CodeText code={code} />
        <Button isCompact variant="secondary" icon="copy-outline" label={t('common.copy')} onPress={copyCode} />
      </Card>
      <Notice tone="warning" message={t('people.code.shownOnce')} />
    </Sheet>
  );
}
