import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useAccount } from '@/contexts/account-context';
import type { Authorization } from '@/domain/authorizations/authorization';
import { canRevokeAuthorization } from '@/domain/authorizations/permissions';
import { getFirstName } from '@/domain/text/names';
import { useCommand } from '@/hooks/data/use-command';
import { showToast } from '@/stores/toast-store';

/** Renders nothing for an account that may not revoke `authorization`. */
export function RevokeButton({ authorization }: { authorization: Authorization }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { runCommand, isPending, refusal } = useCommand('revokeAuthorization');
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getFirstName(authorization.personName);
  if (!canRevokeAuthorization(user, authorization)) return null;

  async function revokeAuthorization(): Promise<void> {
    const result = await runCommand({ authorizationId: authorization.id });
    if (!result.isAccepted) return;
    showToast(t('authorizations.revoke.done'));
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        variant="danger"
        label={t(authorization.code ? 'authorizations.revoke.code' : 'authorizations.revoke.authorization')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('authorizations.revoke.title', { name })}
          message={t('authorizations.revoke.message', { name })}
          confirmLabel={t('authorizations.revoke.confirm')}
          isPending={isPending}
          refusal={refusal}
          onConfirm={revokeAuthorization}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
