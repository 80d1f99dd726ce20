import { setPhoto } from './set-photo';

export const accountHandlers = { setPhoto };
