import { type User, usersCollection } from '@/domain/account/user';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useDirectoryRecord } from '@/hooks/school/use-school-records';
import { type Loadable, mapLoadable } from '@/utils/loadable';

/** Gives null for a deleted user. */
export function usePerson(userId: string): Loadable<User | null> {
  const loadableUser = useDirectoryRecord(usersCollection, useGateCollection('users'), userId);
  return mapLoadable(loadableUser, (user) => (user?.status === 'deleted' ? null : user));
}
