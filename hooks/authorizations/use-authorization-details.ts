import {
  type Authorization,
  authorizationsCollection,
  getAuthorizationStatus,
  type AuthorizationStatus,
} from '@/domain/authorizations/authorization';
import type { Student } from '@/domain/school/student';
import { useFamilyMembers } from '@/hooks/family/use-family-members';
import { useFamilyQuery } from '@/hooks/family/use-family-query';
import { useStudentsToday } from '@/hooks/family/use-students-today';
import { useNow } from '@/hooks/time/use-now';
import { combineLoadables, type Loadable, mapLoadable } from '@/utils/loadable';
import { STATUS_RESOLUTION_MS } from './use-authorizations';

export interface AuthorizationDetails {
  authorization: Authorization;
  status: AuthorizationStatus;
  students: Student[];
  /** Null when the creator is not a current member of the family. */
  creatorName: string | null;
  /** True while it can release a student, which an expired one can for an entry that is already queued. */
  isInForce: boolean;
}

/** The data is null when the signed-in relative's family has no authorization with `authorizationId`. */
export function useAuthorizationDetails(authorizationId: string): Loadable<AuthorizationDetails | null> {
  const now = useNow(STATUS_RESOLUTION_MS);
  // A query, because the rules answer a read of a missing document with an error.
  const matches = useFamilyQuery(authorizationsCollection, { where: [['id', '==', authorizationId]], limit: 1 });
  const sources = combineLoadables(matches, useStudentsToday(), useFamilyMembers());

  return mapLoadable(sources, ([[authorization], studentsToday, members]) => {
    if (!authorization) return null;

    const status = getAuthorizationStatus(authorization, now);
    const isQueued = studentsToday.some(
      ({ queuedEntry }) => queuedEntry?.receiverRef.authorizationId === authorizationId,
    );
    return {
      authorization,
      status,
      students: studentsToday.map(({ student }) => student).filter(({ id }) => authorization.studentIds.includes(id)),
      creatorName: members.find(({ id }) => id === authorization.createdBy)?.name ?? null,
      isInForce: status === 'active' || (status === 'expired' && isQueued),
    };
  });
}
