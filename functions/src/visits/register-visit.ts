import { createRefusal } from '@/domain/commands/result';
import { SECOND_MS } from '@/domain/time/duration';
import { getTimestamp } from '@/domain/time/school-time';
import { visitsCollection } from '@/domain/visits/visit';
import { generateId } from '@/functions/src/codes/generate-code';
import { reserveGateCode } from '@/functions/src/codes/reserved-codes';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { attachMedia } from '@/functions/src/media/attach-media';

export const registerVisit: CommandHandler<'registerVisit'> = async (context, { endTime, ...details }) => {
  const { store, services, school, schoolDay, caller, now } = context;
  const validTo = getTimestamp(schoolDay, endTime, school.timeZone);
  if (validTo <= now) return createRefusal('visitEndTimePassed');
  if (details.photoUrl !== null && !(await attachMedia(context, details.photoUrl, 'photo', { type: 'gate' })))
    return createRefusal('fileNotFound');

  const id = generateId();
  store.set(visitsCollection, {
    ...details,
    id,
    code: await reserveGateCode(store),
    qrToken: services.tokenSigner.createToken({ type: 'visit', id, exp: validTo / SECOND_MS }),
    schoolDay,
    validTo,
    createdBy: caller.id,
    createdAt: now,
  });
  return acceptCommand({ visitId: id }, { recordId: id, label: details.name });
};
