import { maskEmail, type RedemptionRequest } from '@/domain/account/redemption';
import { type User, usersCollection } from '@/domain/account/user';
import { createRefusal, type Refusal, type Result } from '@/domain/commands/result';
import { type AuthCredentials, ensureEmailAvailable } from '@/functions/src/account/auth-accounts';
import type { SchoolContext } from '@/functions/src/commands/context';
import { runCodeTransaction } from './code-transaction';
import { getSchoolPreview, type RedemptionHandler } from './redemption-context';
import { completeSignUp, isSignUpRetry, loadSignUpState, logSignUp } from './sign-up';

async function checkCanRegister(context: SchoolContext, user: User): Promise<Refusal | null> {
  const state = await loadSignUpState(context, user);
  if (state === 'incomplete') return null;
  return createRefusal(state === 'complete' ? 'alreadySignedUp' : 'signUpInProgress');
}

/** Returns null when the school has no e-mail for `user`, or has one that another account uses, as two parents may. */
async function findUsableEmail({ services }: SchoolContext, user: User): Promise<string | null> {
  return user.email !== null && (await ensureEmailAvailable(services, user.email, user.id)) ? user.email : null;
}

export const checkRegistrationCode: RedemptionHandler<'checkRegistrationCode'> = (redemption, { code }) =>
  runCodeTransaction(redemption, code, async (context, user) => {
    const refusal = await checkCanRegister(context, user);
    if (refusal) return refusal;

    const email = await findUsableEmail(context, user);
    const maskedEmail = email === null ? null : maskEmail(email);
    return { isAccepted: true, output: { ...getSchoolPreview(context.school), name: user.name, maskedEmail } };
  });

async function recordRegistration(
  context: SchoolContext,
  user: User,
  request: RedemptionRequest<'register'>,
): Promise<Result<AuthCredentials>> {
  const isRetry = await isSignUpRetry(context, user, request.requestId);
  const refusal = isRetry ? null : await checkCanRegister(context, user);
  if (refusal) return refusal;

  const email = (await findUsableEmail(context, user)) ?? request.email;
  if (email === null) return createRefusal(user.email === null ? 'invalidInput' : 'signInEmailInUse');
  if (!(await ensureEmailAvailable(context.services, email, user.id))) return createRefusal('signInEmailInUse');

  const registeredAt = isRetry ? user.registeredAt : context.now;
  context.store.set(usersCollection, { ...user, email, registeredAt });
  if (!isRetry) logSignUp(context, user, request);
  return { isAccepted: true, output: { userId: user.id, email, password: request.password } };
}

export const registerAccount: RedemptionHandler<'register'> = async (redemption, request) => {
  const result = await runCodeTransaction(redemption, request.code, (context, user) =>
    recordRegistration(context, user, request),
  );
  return result.isAccepted ? completeSignUp(redemption, result.output) : result;
};
