import { useEffect } from 'react';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { useIsOnline } from '@/hooks/data/use-is-online';
import type { Services } from '@/services/services';

async function registerInstallation({ generateUuid, push, secureStorage }: Services, userId: string): Promise<void> {
  const key = `pushToken.${userId}`;
  if (await secureStorage.getItem(key)) return;
  const token = generateUuid();
  await push.register(token);
  await secureStorage.setItem(key, token);
}

/** Registers this installation for the account, once. */
export function usePushRegistration(): void {
  const services = useServices();
  const userId = useAccount().user.id;
  const isOnline = useIsOnline();

  useEffect(() => {
    // A failure stores no token, so the next connection or launch registers again.
    if (isOnline) registerInstallation(services, userId).catch(() => undefined);
  }, [services, userId, isOnline]);
}
