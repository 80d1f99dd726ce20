import { createRefusal } from '@/domain/commands/result';
import { familiesCollection, MAX_FAMILY_MEMBER_COUNT } from '@/domain/family/family';
import {
  type Invitation,
  INVITATION_VALIDITY_MS,
  invitationsCollection,
  MAX_OPEN_INVITATION_COUNT,
} from '@/domain/invitations/invitation';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { reserveInvitationKey } from './invitation-keys';
import { loadOpenInvitations } from './open-invitations';

export const createInvitation: CommandHandler<'createInvitation'> = async (context) => {
  const { store, school, caller, now } = context;
  const family = await store.get(familiesCollection, caller.familyId);
  if (!family) return createRefusal('notFound');
  if (family.memberIds.length >= MAX_FAMILY_MEMBER_COUNT)
    return createRefusal('invitedFamilyFull', { limit: MAX_FAMILY_MEMBER_COUNT });
  if ((await loadOpenInvitations(context, family.id)).length >= MAX_OPEN_INVITATION_COUNT)
    return createRefusal('tooManyInvitations', { limit: MAX_OPEN_INVITATION_COUNT });

  const id = generateId();
  const invitation: Invitation = {
    id,
    familyId: family.id,
    key: await reserveInvitationKey(store, school.id, id),
    createdBy: caller.id,
    createdAt: now,
    expiresAt: now + INVITATION_VALIDITY_MS,
    usedBy: null,
    revokedAt: null,
  };
  store.set(invitationsCollection, invitation);
  return acceptCommand(invitation, { recordId: id });
};
