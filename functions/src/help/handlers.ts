import { deleteTutorial } from './delete-tutorial';
import { saveTutorial } from './save-tutorial';

export const helpHandlers = { deleteTutorial, saveTutorial };
