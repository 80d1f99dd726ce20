import { createRefusal } from '@/domain/commands/result';
import { tutorialsCollection } from '@/domain/help/tutorial';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const deleteTutorial: CommandHandler<'deleteTutorial'> = async ({ store }, { tutorialId }) => {
  const tutorial = await store.get(tutorialsCollection, tutorialId);
  if (!tutorial) return createRefusal('notFound');

  store.delete(tutorialsCollection, tutorialId);
  return acceptCommand(null, { recordId: tutorialId, label: tutorial.title });
};
