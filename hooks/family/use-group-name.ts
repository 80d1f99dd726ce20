import { groupsCollection } from '@/domain/school/group';
import type { Student } from '@/domain/school/student';
import { useDocument } from '@/hooks/data/use-document';
import { getLoadedData } from '@/utils/loadable';

export function useGroupName({ groupId }: Student): string | undefined {
  return getLoadedData(useDocument(groupsCollection, groupId))?.name;
}
