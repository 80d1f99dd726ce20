import { createRefusal } from '@/domain/commands/result';
import { SECOND_MS } from '@/domain/time/duration';
import { generateId } from '@/functions/src/codes/generate-code';
import { reserveGateCode } from '@/functions/src/codes/reserved-codes';
import type { CommandHandler } from '@/functions/src/commands/handler';
import { attachMedia } from '@/functions/src/media/attach-media';
import { resolveFamilyScope } from './family-scope';
import { saveAuthorization } from './save-authorization';

export const createPickupCode: CommandHandler<'createPickupCode'> = async (context, input) => {
  const { kind, personName, personPhotoUrl } = input;
  const scope = await resolveFamilyScope(context, input);
  if (!scope.isAccepted) return scope;

  const { familyId, validTo } = scope.output;
  if (!(await attachMedia(context, personPhotoUrl, 'photo', { type: 'family', familyId })))
    return createRefusal('fileNotFound');

  const id = generateId();
  return saveAuthorization(context, {
    ...scope.output,
    id,
    kind,
    personName,
    personPhotoUrl,
    holderUserId: null,
    code: await reserveGateCode(context.store),
    qrToken: context.services.tokenSigner.createToken({ type: 'pickup', id, exp: Math.ceil(validTo / SECOND_MS) }),
  });
};
