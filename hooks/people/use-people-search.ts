import { useCallback, useMemo } from 'react';
import type { User } from '@/domain/account/user';
import { findById } from '@/domain/directory/directory';
import { matchesPersonFilter } from '@/domain/people/person-filter';
import { MINUTE_MS } from '@/domain/time/duration';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { type RecordSearch, useRecordSearch } from '@/hooks/school/use-record-search';
import { useSortedByName } from '@/hooks/school/use-school-records';
import { useNow } from '@/hooks/time/use-now';

/** Searches the people who match `filter` by name, family, e-mail, phone and credential id. */
export function usePeopleSearch(filter: string): RecordSearch<User> {
  const users = useSortedByName(useGateCollection('users'));
  const families = useGateCollection('families');
  const now = useNow(MINUTE_MS);

  const people = useMemo(() => users.filter((user) => matchesPersonFilter(user, filter, now)), [users, filter, now]);
  const getSearchText = useCallback(
    ({ name, familyId, email, phone, credentialId }: User) =>
      [name, findById(families, familyId)?.name, email, phone, phone.replace(/\D/g, ''), credentialId].join(' '),
    [families],
  );
  return useRecordSearch(people, getSearchText);
}
