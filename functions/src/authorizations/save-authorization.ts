import { type User, usersCollection } from '@/domain/account/user';
import { type Authorization, authorizationsCollection } from '@/domain/authorizations/authorization';
import { generateId } from '@/functions/src/codes/generate-code';
import type { CommandContext } from '@/functions/src/commands/context';
import { type Acceptance, acceptCommand } from '@/functions/src/commands/handler';
import { getActivityTarget } from './activity-target';
import type { AuthorizationScope } from './family-scope';
import { notifyAuthorizationChange } from './notify-authorization-change';

type Creation = Acceptance<{ authorizationId: string }>;

export async function saveAuthorization(
  context: CommandContext,
  fields: Omit<Authorization, 'usedStudentIds' | 'revokedAt' | 'createdBy' | 'createdAt'>,
): Promise<Creation> {
  const { store, caller, now } = context;
  const authorization = { ...fields, usedStudentIds: [], revokedAt: null, createdBy: caller.id, createdAt: now };

  store.set(authorizationsCollection, authorization);
  await notifyAuthorizationChange(context, authorization, 'created');
  return acceptCommand({ authorizationId: authorization.id }, getActivityTarget(authorization));
}

/** Saves an authorization that `holder` uses with their own credential, so it has no code and no photo. */
export function saveHeldAuthorization(
  context: CommandContext,
  kind: 'carpool' | 'standing',
  holder: User,
  scope: AuthorizationScope,
): Promise<Creation> {
  const foreignPickupUntil = Math.max(holder.foreignPickupUntil ?? 0, scope.validTo);
  context.store.set(usersCollection, { ...holder, foreignPickupUntil });
  return saveAuthorization(context, {
    ...scope,
    id: generateId(),
    kind,
    personName: holder.name,
    personPhotoUrl: null,
    holderUserId: holder.id,
    code: null,
    qrToken: null,
  });
}
