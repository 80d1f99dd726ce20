import { createRefusal } from '@/domain/commands/result';
import { conflictsCollection } from '@/domain/gate/conflict';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const resolveConflict: CommandHandler<'resolveConflict'> = async (
  { store, caller, now },
  { conflictId, note },
) => {
  const conflict = await store.get(conflictsCollection, conflictId);
  if (!conflict) return createRefusal('notFound');
  if (conflict.status === 'resolved') return createRefusal('conflictAlreadyResolved');

  store.set(conflictsCollection, {
    ...conflict,
    status: 'resolved',
    resolution: { note, resolvedBy: caller.id, resolvedAt: now },
  });
  return acceptCommand(null, { recordId: conflictId, studentIds: [conflict.studentId], label: note });
};
