import { getInvitationStatus, type Invitation, invitationsCollection } from '@/domain/invitations/invitation';
import type { SchoolContext } from '@/functions/src/commands/context';

type InvitationContext = Pick<SchoolContext, 'store' | 'now'>;

export async function loadOpenInvitations({ store, now }: InvitationContext, familyId: string): Promise<Invitation[]> {
  const invitations = await store.query(invitationsCollection, {
    where: [
      ['familyId', '==', familyId],
      ['expiresAt', '>', now],
    ],
  });
  return invitations.filter((invitation) => getInvitationStatus(invitation, now) === 'open');
}

export async function revokeOpenInvitations(context: InvitationContext, familyId: string): Promise<void> {
  for (const invitation of await loadOpenInvitations(context, familyId)) {
    context.store.set(invitationsCollection, { ...invitation, revokedAt: context.now });
  }
}
