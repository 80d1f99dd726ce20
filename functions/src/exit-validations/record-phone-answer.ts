import { createRefusal } from '@/domain/commands/result';
import { exitValidationsCollection } from '@/domain/exit-validations/exit-validation';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyMaster } from '@/functions/src/notifications/notify';
import { PHONE_ANSWER_MESSAGES } from './messages';
import { saveAnswer } from './save-answer';

export const recordPhoneAnswer: CommandHandler<'recordPhoneAnswer'> = async (
  context,
  { validationId, answer, reason },
) => {
  const validation = await context.store.get(exitValidationsCollection, validationId);
  if (!validation) return createRefusal('notFound');

  const result = await saveAnswer(context, validation, { answer, adminReason: reason });
  if (!result.isAccepted) return result;

  await notifyMaster(context, validation.familyId, {
    subject: { type: 'exitValidation', id: validationId },
    text: PHONE_ANSWER_MESSAGES[answer](result.output.name, context.caller.name),
  });
  return acceptCommand({ answer }, { recordId: validationId, studentIds: [validation.studentId], label: reason });
};
