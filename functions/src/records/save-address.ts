import { createRefusal } from '@/domain/commands/result';
import { addressesCollection } from '@/domain/records/address';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const saveAddress: CommandHandler<'saveAddress'> = async ({ store, caller: { familyId }, now }, address) => {
  if (familyId === null) return createRefusal('forbidden');

  store.set(addressesCollection, { ...address, id: familyId, savedAt: now });
  return acceptCommand(null, { recordId: familyId });
};
