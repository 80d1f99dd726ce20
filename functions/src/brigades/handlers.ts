import { deleteBrigade } from './delete-brigade';
import { saveBrigade } from './save-brigade';

export const brigadesHandlers = { deleteBrigade, saveBrigade };
