import { authorizationsCollection, isRevocable } from '@/domain/authorizations/authorization';
import { canRevokeAuthorization } from '@/domain/authorizations/permissions';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { getActivityTarget } from './activity-target';
import { notifyAuthorizationChange } from './notify-authorization-change';
import { revokeAuthorizations } from './revocation';

export const revokeAuthorization: CommandHandler<'revokeAuthorization'> = async (context, { authorizationId }) => {
  const { store, caller, now } = context;
  const authorization = await store.get(authorizationsCollection, authorizationId);
  if (!authorization) return createRefusal('notFound');
  if (!canRevokeAuthorization(caller, authorization)) return createRefusal('forbidden');
  if (!isRevocable(authorization, now)) return createRefusal('authorizationClosed');

  await revokeAuthorizations(context, [authorization]);
  await notifyAuthorizationChange(context, authorization, 'revoked');
  return acceptCommand(null, getActivityTarget(authorization));
};
