import type { RedemptionRequest } from '@/domain/account/redemption';
import { type User, usersCollection } from '@/domain/account/user';
import { createRefusal, type Refusal, type Result } from '@/domain/commands/result';
import { familiesCollection, MAX_FAMILY_MEMBER_COUNT } from '@/domain/family/family';
import { type Invitation, invitationsCollection } from '@/domain/invitations/invitation';
import { ensureEmailAvailable } from '@/functions/src/account/auth-accounts';
import { createUser } from '@/functions/src/account/create-user';
import { getSchoolPreview, type RedemptionHandler } from '@/functions/src/account/redemption/redemption-context';
import { completeSignUp, isSignUpRetry, loadSignUpState, logSignUp } from '@/functions/src/account/redemption/sign-up';
import { issueRegistrationCode } from '@/functions/src/account/registration-code';
import type { SchoolContext } from '@/functions/src/commands/context';
import { notifyMaster } from '@/functions/src/notifications/notify';
import { runKeyTransaction } from './key-transaction';
import { createKeyUsedText } from './messages';

type JoinRequest = RedemptionRequest<'joinFamily'>;

/** `relative` is the user who used the key, if any. The key stays usable while their sign-up is incomplete. */
async function checkKeyUsable(
  context: SchoolContext,
  invitation: Invitation,
  relative: User | null,
): Promise<Refusal | null> {
  if (invitation.expiresAt <= context.now) return createRefusal('invitationExpired');
  if (invitation.usedBy === null) return null;
  const isResumable = relative?.status === 'pending' && (await loadSignUpState(context, relative)) === 'incomplete';
  return isResumable ? null : createRefusal('invitationUsed');
}

/** The output names only the school, because the caller may have guessed the key. */
export const checkInvitationKey: RedemptionHandler<'checkInvitationKey'> = (redemption, { key }) =>
  runKeyTransaction(redemption, key, async (context, invitation) => {
    const relative = await context.store.get(usersCollection, invitation.usedBy);
    const refusal = await checkKeyUsable(context, invitation, relative);
    return refusal ?? { isAccepted: true, output: getSchoolPreview(context.school) };
  });

async function createPendingRelative(
  context: SchoolContext,
  invitation: Invitation,
  request: JoinRequest,
): Promise<Result<User>> {
  const { store, services, now } = context;
  const { name, relationship, phone, email, language } = request;
  const family = await store.get(familiesCollection, invitation.familyId);
  if (!family) return createRefusal('invitationKeyNotValid');
  if (family.memberIds.length >= MAX_FAMILY_MEMBER_COUNT)
    return createRefusal('invitedFamilyFull', { limit: MAX_FAMILY_MEMBER_COUNT });
  if (!(await ensureEmailAvailable(services, email, null))) return createRefusal('signInEmailInUse');

  const profile = { name, relationship, phone, email, language };
  const relative = await createUser(context, {
    ...profile,
    familyId: family.id,
    role: 'relative',
    status: 'pending',
    registeredAt: now,
  });
  store.set(familiesCollection, { ...family, memberIds: [...family.memberIds, relative.id] });
  store.set(invitationsCollection, { ...invitation, usedBy: relative.id });
  logSignUp(context, relative, request, { recordId: invitation.id });
  await notifyMaster(context, family.id, { subject: { type: 'family', id: family.id }, text: createKeyUsedText(name) });
  return { isAccepted: true, output: relative };
}

async function findOrCreateRelative(
  context: SchoolContext,
  invitation: Invitation,
  request: JoinRequest,
): Promise<Result<User>> {
  const relative = await context.store.get(usersCollection, invitation.usedBy);
  const hasSameEmail = relative?.email === request.email;
  if (hasSameEmail && (await isSignUpRetry(context, relative, request.requestId)))
    return { isAccepted: true, output: relative };

  const refusal = await checkKeyUsable(context, invitation, relative);
  if (refusal) return refusal;
  if (!relative) return createPendingRelative(context, invitation, request);
  if (!hasSameEmail) return createRefusal('invitationUsed');

  context.store.set(usersCollection, { ...relative, registeredAt: context.now });
  logSignUp(context, relative, request, { recordId: invitation.id });
  return { isAccepted: true, output: relative };
}

export const joinFamily: RedemptionHandler<'joinFamily'> = async (redemption, request) => {
  const result = await runKeyTransaction(redemption, request.key, async (context, invitation) => {
    const relative = await findOrCreateRelative(context, invitation, request);
    if (!relative.isAccepted) return relative;
    // A retry replaces the code of the earlier attempt, which the caller never received.
    const registrationCode = await issueRegistrationCode(context.store, relative.output);
    return { isAccepted: true, output: { userId: relative.output.id, registrationCode } };
  });
  if (!result.isAccepted) return result;

  const { userId, registrationCode } = result.output;
  const grant = await completeSignUp(redemption, { userId, email: request.email, password: request.password });
  return grant.isAccepted ? { isAccepted: true, output: { ...grant.output, registrationCode } } : grant;
};
