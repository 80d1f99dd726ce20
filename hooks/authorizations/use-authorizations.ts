import { useAccount } from '@/contexts/account-context';
import {
  type Authorization,
  authorizationsCollection,
  getAuthorizationStatus,
} from '@/domain/authorizations/authorization';
import type { QuerySpec } from '@/domain/database/collection';
import { SECOND_MS } from '@/domain/time/duration';
import { getTimestamp } from '@/domain/time/school-time';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/use-paged-query';
import { useQuery } from '@/hooks/data/use-query';
import { useFamilyQuery } from '@/hooks/family/use-family-query';
import { useNow } from '@/hooks/time/use-now';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { type Loadable, mapLoadable } from '@/utils/loadable';

/** How often a screen derives the status of an authorization again. */
export const STATUS_RESOLUTION_MS = 15 * SECOND_MS;
export const MAX_LISTED_AUTHORIZATION_COUNT = 1000;

// Bounded by the start of the day and not by the current time, so that the subscription changes once a day.
function useCurrentAuthorizationsSpec(): QuerySpec<Authorization> {
  const dayStart = getTimestamp(useSchoolDay(), '00:00', useAccount().school.timeZone);
  return {
    where: [
      ['revokedAt', '==', null],
      ['validTo', '>', dayStart],
    ],
    orderBy: [['validTo', 'asc']],
    limit: MAX_LISTED_AUTHORIZATION_COUNT,
  };
}

function useActivePredicate(): (authorization: Authorization) => boolean {
  const now = useNow(STATUS_RESOLUTION_MS);
  return (authorization) => getAuthorizationStatus(authorization, now) === 'active';
}

export function useActiveFamilyAuthorizations(): Loadable<Authorization[]> {
  const isActive = useActivePredicate();
  const authorizations = useFamilyQuery(authorizationsCollection, useCurrentAuthorizationsSpec());
  return mapLoadable(authorizations, (documents) => documents.filter(isActive));
}

/** The used, expired and revoked authorizations, latest first. */
export function usePastFamilyAuthorizations(): PagedQuery<Authorization> {
  const isActive = useActivePredicate();
  const { documents, loadNextPage } = usePagedQuery(authorizationsCollection, {
    where: [['familyId', '==', useAccount().user.familyId]],
    orderBy: [['createdAt', 'desc']],
  });
  return {
    documents: mapLoadable(documents, (authorizations) =>
      authorizations.filter((authorization) => !isActive(authorization)),
    ),
    loadNextPage,
  };
}

/** For admins. */
export function useActiveSchoolAuthorizations(): Loadable<{ authorizations: Authorization[]; isTruncated: boolean }> {
  const isActive = useActivePredicate();
  return mapLoadable(useQuery(authorizationsCollection, useCurrentAuthorizationsSpec()), (documents) => ({
    authorizations: documents.filter(isActive),
    isTruncated: documents.length === MAX_LISTED_AUTHORIZATION_COUNT,
  }));
}
