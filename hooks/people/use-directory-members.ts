import type { User } from '@/domain/account/user';
import type { Family } from '@/domain/family/family';
import { useGateCollection } from '@/hooks/gate/use-gate-records';

/** The members of any family, from the gate directory. The master is first. */
export function useDirectoryMembers({ masterUserId, memberIds }: Family): User[] {
  const users = useGateCollection('users');
  return memberIds
    .flatMap((userId) => users.get(userId) ?? [])
    .sort((first, second) => Number(second.id === masterUserId) - Number(first.id === masterUserId));
}
