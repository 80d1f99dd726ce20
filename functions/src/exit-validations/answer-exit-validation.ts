import { isFamilyMember } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { exitValidationsCollection } from '@/domain/exit-validations/exit-validation';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { saveAnswer } from './save-answer';

export const answerExitValidation: CommandHandler<'answerExitValidation'> = async (
  context,
  { validationId, answer },
) => {
  const validation = await context.store.get(exitValidationsCollection, validationId);
  if (!validation || !isFamilyMember(context.caller, validation.familyId)) return createRefusal('notFound');

  const result = await saveAnswer(context, validation, { answer, adminReason: null });
  if (!result.isAccepted) return result;
  return acceptCommand({ answer }, { recordId: validationId, studentIds: [validation.studentId] });
};
