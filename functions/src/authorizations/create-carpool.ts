import type { CommandHandler } from '@/functions/src/commands/handler';
import { resolveFamilyScope } from './family-scope';
import { findCarpoolHolder } from './find-carpool-holder';
import { saveHeldAuthorization } from './save-authorization';

export const createCarpool: CommandHandler<'createCarpool'> = async (context, input) => {
  const scope = await resolveFamilyScope(context, input);
  if (!scope.isAccepted) return scope;
  const holder = await findCarpoolHolder(context, input.credentialId);
  if (!holder.isAccepted) return holder;

  return saveHeldAuthorization(context, 'carpool', holder.output, scope.output);
};
