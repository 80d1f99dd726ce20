import type { TFunction } from 'i18next';
import type { Group } from '@/domain/school/group';
import { sortByName } from '@/domain/text/search';

const MAX_NAMED_GROUP_COUNT = 3;

/** "Group 4 B", "Groups 3 A, 4 B" or "12 groups". Ignores the ids that `knownGroups` lacks. */
export function formatGroups(groupIds: readonly string[], knownGroups: readonly Group[], t: TFunction): string | null {
  const groups = sortByName(knownGroups.filter(({ id }) => groupIds.includes(id)));
  if (groups.length === 0) return null;
  if (groups.length > MAX_NAMED_GROUP_COUNT) return t('documents.groupCount', { count: groups.length });
  return t('documents.groupNames', { count: groups.length, names: groups.map(({ name }) => name).join(', ') });
}
