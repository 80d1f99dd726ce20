import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services-context';
import type { Authorization } from '@/domain/authorizations/authorization';
import type { Result } from '@/domain/commands/result';
import type { Scan } from '@/domain/gate/scan-card';
import { useIsOnline } from '@/hooks/data/use-is-online';

export interface HeldAuthorizations {
  authorizations: Authorization[];
  lookupStatus: 'done' | 'pending' | 'failed';
}

/** Looks up the carpool and standing authorizations of a scanned user whom the directory marks as having some. */
export function useHeldAuthorizations({ subject, identification, authorizations }: Scan): HeldAuthorizations {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const [lookup, setLookup] = useState<Result<Authorization[]> | null>(null);
  const userId =
    subject.type === 'user' && (subject.user.foreignPickupUntil ?? 0) > identification.scannedAt
      ? subject.user.id
      : null;

  useEffect(() => {
    if (userId && isOnline) void api.runCommand('lookUpHeldAuthorizations', { userId }).then(setLookup);
  }, [api, userId, isOnline]);

  if (!userId) return { authorizations, lookupStatus: 'done' };
  if (lookup?.isAccepted) return { authorizations: lookup.output, lookupStatus: 'done' };
  return { authorizations: [], lookupStatus: lookup || !isOnline ? 'failed' : 'pending' };
}
