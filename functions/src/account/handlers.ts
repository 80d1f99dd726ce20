import { setPhoto } from './set-photo';
import { updatePreferences } from './update-preferences';

export const accountHandlers = { setPhoto, updatePreferences };
