import { createRefusal } from '@/domain/commands/result';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { attachMedia } from '@/functions/src/media/attach-media';
import { prepareRestrictions } from './prepare-restrictions';

export const restrictPerson: CommandHandler<'restrictPerson'> = async (context, { studentIds, ...details }) => {
  const { store, caller, now } = context;
  const person = { ...details, id: generateId(), userId: null, createdBy: caller.id, createdAt: now };
  const restrictions = await prepareRestrictions(store, studentIds, person);
  if (!restrictions.isAccepted) return restrictions;
  if (!(await attachMedia(context, person.photoUrl, 'photo', { type: 'gate' }))) return createRefusal('fileNotFound');

  for (const restriction of restrictions.output) store.set(pickupRestrictionsCollection, restriction);
  return acceptCommand({ personId: person.id }, { studentIds, recordId: person.id, label: person.name });
};
