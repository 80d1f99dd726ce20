import { useState } from 'react';
import { useServices } from '@/contexts/services-context';
import {
  REDEMPTION_OUTPUT_SCHEMAS,
  type RedemptionOutput,
  type RedemptionRequest,
  type RedemptionType,
} from '@/domain/account/redemption';
import type { Result } from '@/domain/commands/result';
import { type AccountRequest, useAccountRequest } from './use-account-request';

type RedemptionInput<Type extends RedemptionType> = Omit<RedemptionRequest<Type>, 'type' | 'requestId'>;

interface Redemption {
  request: AccountRequest;
  redeemCode<Type extends RedemptionType>(
    type: Type,
    input: RedemptionInput<Type>,
  ): Promise<Result<RedemptionOutput<Type>>>;
  redeemAndSignIn<Type extends 'register' | 'recoverAccount'>(
    type: Type,
    input: RedemptionInput<Type>,
  ): Promise<Result<null>>;
}

/** Calls `redeemCode` for one form. Its attempts share a requestId, so the server resumes one that failed halfway. */
export function useRedemption(): Redemption {
  const { api, auth, generateUuid } = useServices();
  const request = useAccountRequest();
  const [requestId] = useState(generateUuid);

  const callFunction: Redemption['redeemCode'] = (type, input) =>
    api.callFunction('redeemCode', { ...input, type, requestId }, REDEMPTION_OUTPUT_SCHEMAS[type]);

  return {
    request,
    redeemCode: (type, input) => request.sendRequest(() => callFunction(type, input)),
    redeemAndSignIn: (type, input) =>
      request.sendRequest(async () => {
        const grant = await callFunction(type, input);
        return grant.isAccepted ? auth.signInWithToken(grant.output.customToken) : grant;
      }),
  };
}
