import { createRefusal } from '@/domain/commands/result';
import { exitSchedulesCollection } from '@/domain/school/exit-schedule';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadOtherRecords } from './unique-records';

export const saveExitSchedule: CommandHandler<'saveExitSchedule'> = async ({ store }, { id, time, colorHex }) => {
  const otherSchedules = await loadOtherRecords(store, exitSchedulesCollection, id);
  if (!otherSchedules) return createRefusal('notFound');
  if (otherSchedules.some((other) => other.time === time)) return createRefusal('exitTimeInUse');

  const exitSchedule = { id: id ?? generateId(), time, colorHex };
  store.set(exitSchedulesCollection, exitSchedule);
  return acceptCommand(null, { recordId: exitSchedule.id, label: time });
};
