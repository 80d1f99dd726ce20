import { type ReactNode, useMemo } from 'react';
import { AccountSync } from '@/components/account/account-sync';
import { CredentialProvider } from '@/components/credential/credential-provider';
import { GateProvider } from '@/components/gate/gate-provider';
import { NotificationListener } from '@/components/notifications/notification-listener';
import { AccountContext } from '@/contexts/account-context';
import { GATE_ROLES, hasRole, isActiveUser } from '@/domain/account/user';
import { MINUTE_MS } from '@/domain/time/duration';
import { useSession } from '@/hooks/account/use-session';
import { useNow } from '@/hooks/time/use-now';

/** Provides the state of an active account. Gate phones are shared, so an account change remounts everything below. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const now = useNow(MINUTE_MS);
  const account = useMemo(
    () => (session.status === 'signedIn' && session.school ? { user: session.user, school: session.school } : null),
    [session],
  );

  if (!account || !isActiveUser(account.user, now)) return children;
  return (
    <AccountContext key={account.user.id} value={account}>
      <CredentialProvider>
        {hasRole(account.user, GATE_ROLES) ? <GateProvider>{children}</GateProvider> : children}
      </CredentialProvider>
      <AccountSync />
      <NotificationListener />
    </AccountContext>
  );
}
