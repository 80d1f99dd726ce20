import { createRefusal } from '@/domain/commands/result';
import { visitsCollection } from '@/domain/visits/visit';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

/** Stops the code and the QR from admitting the visitor. Their exit can still be registered. */
export const endVisit: CommandHandler<'endVisit'> = async ({ store, now }, { visitId }) => {
  const visit = await store.get(visitsCollection, visitId);
  if (!visit) return createRefusal('notFound');

  store.set(visitsCollection, { ...visit, validTo: Math.min(visit.validTo, now) });
  return acceptCommand(null, { recordId: visitId, label: visit.name });
};
