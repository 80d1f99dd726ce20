import { authorizationsCollection, getAuthorizationStatus } from '@/domain/authorizations/authorization';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { openReader } from '@/functions/src/database/document-reader';

const MAX_AUTHORIZATION_COUNT = 40;

export const lookUpHeldAuthorizations: CommandHandler<'lookUpHeldAuthorizations'> = async (
  { services, school, now },
  { userId },
) => {
  // Read without locks: the release transaction checks each authorization again.
  const authorizations = await openReader(services.firestore, school.id).query(authorizationsCollection, {
    where: [
      ['holderUserId', '==', userId],
      ['revokedAt', '==', null],
      ['validTo', '>', now],
    ],
    limit: MAX_AUTHORIZATION_COUNT,
  });
  return acceptCommand(
    authorizations.filter((authorization) => getAuthorizationStatus(authorization, now) === 'active'),
    { userId },
  );
};
