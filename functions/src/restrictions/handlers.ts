import { liftRestriction } from './lift-restriction';
import { restrictAccount } from './restrict-account';
import { restrictPerson } from './restrict-person';

export const restrictionsHandlers = { liftRestriction, restrictAccount, restrictPerson };
