import { createRefusal } from '@/domain/commands/result';
import { invitationsCollection } from '@/domain/invitations/invitation';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const cancelInvitation: CommandHandler<'cancelInvitation'> = async (
  { store, caller, now },
  { invitationId },
) => {
  const invitation = await store.get(invitationsCollection, invitationId);
  if (!invitation) return createRefusal('notFound');
  if (invitation.familyId !== caller.familyId) return createRefusal('forbidden');
  if (invitation.usedBy !== null) return createRefusal('invitationUsed');

  store.set(invitationsCollection, { ...invitation, revokedAt: invitation.revokedAt ?? now });
  return acceptCommand(null, { recordId: invitationId });
};
