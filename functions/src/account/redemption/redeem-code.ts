import type { CallableRequest } from 'firebase-functions/https';
import { redemptionRequestSchema } from '@/domain/account/redemption';
import type { Result } from '@/domain/commands/result';
import { parseRequest } from '@/functions/src/commands/parse-request';
import { checkInvitationKey, joinFamily } from '@/functions/src/invitations/join-family';
import type { ServerServices } from '@/functions/src/services';
import { getClientAddress } from './client-address';
import { recoverAccount } from './recover-account';
import { checkRegistrationCode, registerAccount } from './register';

export async function redeemCode(
  services: ServerServices,
  { data, rawRequest }: CallableRequest<unknown>,
  now: number,
): Promise<Result<unknown>> {
  const request = parseRequest(redemptionRequestSchema, data);
  const redemption = { services, now, clientAddress: getClientAddress(rawRequest.get('X-Forwarded-For')) };

  switch (request.type) {
    case 'checkRegistrationCode':
      return checkRegistrationCode(redemption, request);
    case 'register':
      return registerAccount(redemption, request);
    case 'recoverAccount':
      return recoverAccount(redemption, request);
    case 'checkInvitationKey':
      return checkInvitationKey(redemption, request);
    case 'joinFamily':
      return joinFamily(redemption, request);
  }
}
