import type { Authorization } from '@/domain/authorizations/authorization';
import type { ActivityTarget } from '@/domain/commands/activity-log';

export function getActivityTarget({ id, studentIds, holderUserId, personName }: Authorization): ActivityTarget {
  const person = holderUserId === null ? { label: personName } : { userId: holderUserId };
  return { recordId: id, studentIds, ...person };
}
