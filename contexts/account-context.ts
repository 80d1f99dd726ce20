import type { User } from '@/domain/account/user';
import type { School } from '@/domain/school/school';
import { createRequiredContext } from './required-context';

export interface Account {
  user: User;
  school: School;
}

/** Has a value for an active account. */
export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
