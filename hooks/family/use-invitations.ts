import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Refusal } from '@/domain/commands/result';
import {
  getInvitationStatus,
  type Invitation,
  invitationsCollection,
  MAX_OPEN_INVITATION_COUNT,
} from '@/domain/invitations/invitation';
import { MINUTE_MS } from '@/domain/time/duration';
import { useCommand } from '@/hooks/data/use-command';
import { useNow } from '@/hooks/time/use-now';
import { type Loadable, mapLoadable } from '@/utils/loadable';
import { useFamilyQuery } from './use-family-query';

interface Invitations {
  /** Latest first. */
  openInvitations: Loadable<Invitation[]>;
  createInvitation(): void;
  isCreating: boolean;
  refusal: Refusal | null;
}

/** For the master. Creates a key on the first load if none is open, so that "Invite" always shows one. */
export function useInvitations(): Invitations {
  const now = useNow(MINUTE_MS);
  const { runCommand, isPending, refusal } = useCommand('createInvitation');
  const createInvitation = useLatestCallback(() => void runCommand({}));
  const unusedInvitations = useFamilyQuery(invitationsCollection, {
    where: [
      ['usedBy', '==', null],
      ['revokedAt', '==', null],
    ],
    orderBy: [['expiresAt', 'desc']],
    limit: MAX_OPEN_INVITATION_COUNT,
  });
  const openInvitations = mapLoadable(unusedInvitations, (invitations) =>
    invitations.filter((invitation) => getInvitationStatus(invitation, now) === 'open'),
  );

  const openCount =
    openInvitations.status === 'ready' && !openInvitations.isFromCache ? openInvitations.data.length : null;
  const hasLoaded = useRef(false);
  useEffect(() => {
    if (openCount === null || hasLoaded.current) return;
    hasLoaded.current = true;
    if (openCount === 0) createInvitation();
  }, [openCount, createInvitation]);

  return { openInvitations, createInvitation, isCreating: isPending, refusal };
}
