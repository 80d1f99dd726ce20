import { endVisit } from './end-visit';
import { registerVisit } from './register-visit';

export const visitsHandlers = { endVisit, registerVisit };
