import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrentPasswordField } from '@/components/account/account-fields';
import { RegistrationCodeCard } from '@/components/account/registration-code-card';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { usePasswordCheck } from '@/hooks/account/use-password-check';
import { useCommand } from '@/hooks/data/use-command';

export function ReplaceCodeSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const command = useCommand('replaceOwnRegistrationCode');
  const [code, setCode] = useState<string | null>(null);
  // The code resets the password, so holding an unlocked phone must not be enough to get one.
  const { control, request, submitForm } = usePasswordCheck(async () => {
    const result = await command.runCommand({});
    if (result.isAccepted) setCode(result.output.code);
  });

  if (code === null) {
    return (
      <ConfirmSheet
        variant="primary"
        title={t('account.settings.code.title')}
        message={t('account.settings.code.message')}
        confirmLabel={t('account.settings.code.action')}
        isPending={request.isPending || command.isPending}
        refusal={request.refusal ?? command.refusal}
        onConfirm={submitForm}
        onClose={onClose}
      >
        <CurrentPasswordField control={control} name="password" onSubmitEditing={submitForm} />
      </ConfirmSheet>
    );
  }

  const footer = <Button label={t('account.ownCode.confirm')} onPress={onClose} />;
  return (
    <Sheet hasUnsavedInput title={t('account.settings.code.replaced')} footer={footer} onClose={onClose}>
      <RegistrationCodeCard label={t('account.ownCode.label')} code={code} />
      <Notice tone="warning" message={t('account.ownCode.shownOnce')} />
    </Sheet>
  );
}
