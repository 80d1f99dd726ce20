import { type Authorization, authorizationsCollection } from '@/domain/authorizations/authorization';
import { createRefusal } from '@/domain/commands/result';
import type { Proof } from '@/domain/gate/operation';
import { MINUTE_MS } from '@/domain/time/duration';
import { type AttemptLimit, loadAttemptCounter } from '@/functions/src/codes/attempt-counter';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { type DocumentReader, openReader } from '@/functions/src/database/document-reader';

const LOOKUP_LIMIT: AttemptLimit = { maxFailedAttemptCount: 20, windowMs: 5 * MINUTE_MS };

async function findAuthorizations(reader: DocumentReader, proof: Proof): Promise<Authorization[]> {
  if (proof.method === 'qr')
    return reader.query(authorizationsCollection, { where: [['qrToken', '==', proof.qrToken]], limit: 1 });
  if (proof.method !== 'manual' || proof.code === null) return [];
  return reader.query(authorizationsCollection, { where: [['code', '==', proof.code]], limit: 1 });
}

/** Returns the authorization in any status, so that the gate can say why a code is refused. */
export const lookUpPickupCode: CommandHandler<'lookUpPickupCode'> = async (
  { services, store, caller, now },
  { proof },
) => {
  const attempts = await loadAttemptCounter(store, `lookUpPickupCode:${caller.id}`, LOOKUP_LIMIT, now);
  if (attempts.isLimitReached) return createRefusal('rateLimited');

  // Read without locks: the release transaction checks the authorization again.
  const [authorization] = await findAuthorizations(openReader(services.firestore, caller.schoolId), proof);
  if (!authorization) {
    attempts.recordFailure();
    return createRefusal('codeUnknown');
  }
  return acceptCommand(authorization, { recordId: authorization.id, studentIds: authorization.studentIds });
};
