import { canCreateAuthorization } from '@/domain/authorizations/permissions';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { findCarpoolHolder } from './find-carpool-holder';

/** Returns only the name, which the caller confirms before creating the carpool. */
export const lookUpCarpoolHolder: CommandHandler<'lookUpCarpoolHolder'> = async (context, { credentialId }) => {
  if (!canCreateAuthorization(context.caller, context.school.policy))
    return createRefusal('relativeAuthorizationDisabled');

  const holder = await findCarpoolHolder(context, credentialId);
  if (!holder.isAccepted) return holder;
  return acceptCommand({ name: holder.output.name }, { userId: holder.output.id });
};
