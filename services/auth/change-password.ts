import type { Result } from '@/domain/commands/result';
import type { Services } from '@/services/services';

/** Changes the password of the signed-in user and ends their other sessions. This device stays signed in. */
export async function changePassword(
  { api, auth }: Pick<Services, 'api' | 'auth'>,
  currentPassword: string,
  newPassword: string,
): Promise<Result<null>> {
  const verification = await auth.verifyPassword(currentPassword);
  if (!verification.isAccepted) return verification;

  const result = await api.runCommand('changePassword', { newPassword });
  const mayHaveCommitted = result.isAccepted || result.reason === 'offline' || result.reason === 'serverError';
  if (!mayHaveCommitted) return result;

  // The change revokes this device's refresh token too. If the renewal fails, the session ends with its ID token.
  const renewal = await auth.verifyPassword(newPassword);
  return renewal.isAccepted ? renewal : result;
}
