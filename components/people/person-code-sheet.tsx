import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RegistrationCodeCard } from '@/components/account/registration-code-card';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { User } from '@/domain/account/user';
import { useSaveCommand } from '@/hooks/school/use-save-command';

/** Issues a registration code and shows it once. */
export function PersonCodeSheet({ user, onClose }: { user: User; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { runCommand, isPending, refusal } = useSaveCommand(
    'issuePersonCode',
    (output) => setCode(output.code),
    t('people.code.issued'),
  );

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
      <RegistrationCodeCard label={user.name} code={code} />
      <Notice tone="warning" message={t('people.code.shownOnce')} />
    </Sheet>
  );
}
