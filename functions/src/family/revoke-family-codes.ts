import { familiesCollection } from '@/domain/family/family';
import { revokeRegistrationCode } from '@/functions/src/account/registration-code';
import { loadOpenAuthorizations, revokeAuthorizations } from '@/functions/src/authorizations/revocation';
import type { SchoolContext } from '@/functions/src/commands/context';
import { revokeOpenInvitations } from '@/functions/src/invitations/open-invitations';

/** Revokes every code that a member of `familyId` may have seen: pickup codes, invitations and registration codes. */
export async function revokeFamilyCodes(context: SchoolContext, familyId: string): Promise<void> {
  const { store } = context;
  const [family, authorizations] = await Promise.all([
    store.get(familiesCollection, familyId),
    loadOpenAuthorizations(context, ['familyId', '==', familyId]),
  ]);
  const pickupCodes = authorizations.filter(({ code }) => code !== null);

  await revokeAuthorizations(context, pickupCodes);
  await revokeOpenInvitations(context, familyId);
  await Promise.all((family?.memberIds ?? []).map((userId) => revokeRegistrationCode(store, userId)));
}
