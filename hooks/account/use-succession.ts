import type { User } from '@/domain/account/user';
import { findById } from '@/domain/directory/directory';
import { useGateCollection } from '@/hooks/gate/use-gate-records';

/** Who can take over the master role of `user`. Empty for a user who is not a master. */
export function useSuccession(user: User): { candidates: User[]; isSuccessorRequired: boolean } {
  const users = useGateCollection('users');
  const students = useGateCollection('students');
  const family = findById(useGateCollection('families'), user.familyId);
  if (family?.masterUserId !== user.id) return { candidates: [], isSuccessorRequired: false };

  return {
    candidates: family.memberIds
      .flatMap((id) => users.get(id) ?? [])
      .filter(({ id, status }) => id !== user.id && status === 'active'),
    isSuccessorRequired: [...students.values()].some(
      ({ familyId, status }) => familyId === family.id && status === 'enrolled',
    ),
  };
}
