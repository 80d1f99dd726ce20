import { type User, usersCollection } from '@/domain/account/user';
import { MAX_FAMILY_MEMBER_COUNT } from '@/domain/family/family';
import { sortByName } from '@/domain/text/search';
import { type Loadable, mapLoadable } from '@/utils/loadable';
import { useFamilyQuery } from './use-family-query';

function sortMasterFirst(members: readonly User[]): User[] {
  return [
    ...members.filter(({ role }) => role === 'master'),
    ...sortByName(members.filter(({ role }) => role !== 'master')),
  ];
}

/** The users of the signed-in relative's family who are not deleted. */
export function useFamilyMembers(): Loadable<User[]> {
  const members = useFamilyQuery(usersCollection, {
    where: [['status', 'in', ['pending', 'active', 'suspended']]],
    limit: MAX_FAMILY_MEMBER_COUNT,
  });
  return mapLoadable(members, sortMasterFirst);
}
