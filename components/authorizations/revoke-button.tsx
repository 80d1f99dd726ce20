import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmCommandSheet } from '@/components/school/confirm-command';
import { Button } from '@/components/ui/button';
import { useAccount } from '@/contexts/account-context';
import type { Authorization } from '@/domain/authorizations/authorization';
import { canRevokeAuthorization } from '@/domain/authorizations/permissions';
import { getFirstName } from '@/domain/text/names';

/** Renders nothing for an account that may not revoke `authorization`. */
export function RevokeButton({ authorization }: { authorization: Authorization }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getFirstName(authorization.personName);
  if (!canRevokeAuthorization(user, authorization)) return null;

  return (
    <>
      <Button
        variant="danger"
        label={t(authorization.code ? 'authorizations.revoke.code' : 'authorizations.revoke.authorization')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmCommandSheet
          command="revokeAuthorization"
          input={{ authorizationId: authorization.id }}
          text={t('authorizations.revoke', { returnObjects: true, name })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
