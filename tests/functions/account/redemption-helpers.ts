import { randomBytes, randomUUID } from 'node:crypto';
import { backend } from '@/dev/backend';
import { REDEMPTION_OUTPUT_SCHEMAS } from '@/domain/account/redemption';
import { redeemCode } from '@/functions/src/account/redemption/redeem-code';
import { createTestClient } from '@/tests/support/test-client';

export const NEW_PASSWORD = 'a-new-password';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** A signed-out client with its own rate limits: its X-Forwarded-For is a random documentation address. */
export function createGuest() {
  const client = createTestClient();
  const network = [randomBytes(2), randomBytes(2)].map((group) => group.toString('hex')).join(':');
  client.clients.functions.defaults.headers.common['X-Forwarded-For'] = `2001:db8:${network}::1`;
  return {
    ...client,
    redeemCode: (request) => client.api.callFunction('redeemCode', request, REDEMPTION_OUTPUT_SCHEMAS[request.type]),
  };
}

/** Runs `request` in this process, and makes it fail after its transaction, at the creation of the Auth account. */
export async function failAtAuthStep(request) {
  jest.spyOn(backend.auth, 'createUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  const callableRequest = { data: request, rawRequest: { get: () => undefined } };
  await expect(redeemCode(backend, callableRequest, Date.now())).rejects.toThrow('Auth is unavailable');
}

export async function repeatRequest(guest, request, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await guest.redeemCode(request);
}
