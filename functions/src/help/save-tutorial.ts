import { createRefusal } from '@/domain/commands/result';
import { MAX_TUTORIAL_COUNT, tutorialsCollection } from '@/domain/help/tutorial';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const saveTutorial: CommandHandler<'saveTutorial'> = async ({ store, now }, { tutorialId, ...fields }) => {
  const tutorials = await store.query(tutorialsCollection, { limit: MAX_TUTORIAL_COUNT });
  const previous = tutorials.find(({ id }) => id === tutorialId);
  if (tutorialId !== null && !previous) return createRefusal('notFound');
  if (!previous && tutorials.length === MAX_TUTORIAL_COUNT) {
    return createRefusal('tutorialLimitReached', { limit: MAX_TUTORIAL_COUNT });
  }

  const id = tutorialId ?? generateId();
  store.set(tutorialsCollection, { ...fields, id, createdAt: previous?.createdAt ?? now });
  return acceptCommand({ tutorialId: id }, { recordId: id, label: fields.title });
};
