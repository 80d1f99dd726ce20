import { useAppStores } from '@/contexts/stores-context';
import { type AccountStatus, getAccountStatus } from '@/domain/account/user';
import { SECOND_MS } from '@/domain/time/duration';
import { useNow } from '@/hooks/time/use-now';
import { createReadyLoadable, type Loadable } from '@/utils/loadable';
import { useSession } from './use-session';

export type InactiveStatus = Exclude<AccountStatus, 'active'>;

export function useInactiveStatus(): Loadable<InactiveStatus> {
  const { reloadAccount } = useAppStores().session;
  const session = useSession();
  const now = useNow(SECOND_MS);
  if (session.status === 'loadFailed') return { status: 'offline', retry: reloadAccount };
  if (session.status !== 'signedIn') return { status: 'loading' };

  const accountStatus = getAccountStatus(session.user, now);
  return accountStatus === 'active' ? { status: 'error', retry: reloadAccount } : createReadyLoadable(accountStatus);
}
