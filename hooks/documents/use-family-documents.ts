import { useAccount } from '@/contexts/account-context';
import {
  type DocResponse,
  docResponsesCollection,
  documentsCollection,
  listPendingDocuments,
  type SchoolDocument,
} from '@/domain/documents/document';
import { type Group, groupsCollection } from '@/domain/school/group';
import { sortByName } from '@/domain/text/search';
import { useQuery } from '@/hooks/data/use-query';
import { useFamilyStudents } from '@/hooks/family/use-students-today';
import { combineLoadables, getLoadedData, type Loadable, mapLoadable } from '@/utils/loadable';

const MAX_OPEN_DOCUMENT_COUNT = 100;
const MAX_RESPONSE_COUNT = 300;

export interface FamilyDocuments {
  pendingDocuments: SchoolDocument[];
  responses: DocResponse[];
}

function useFamilyGroupIds(): Loadable<string[]> {
  return mapLoadable(useFamilyStudents(), (students) => [...new Set(students.flatMap(({ groupId }) => groupId ?? []))]);
}

/** The groups of the family's enrolled students. Empty while loading. */
export function useFamilyGroups(): Group[] {
  const groupIds = getLoadedData(useFamilyGroupIds()) ?? [];
  const groups = useQuery(
    groupsCollection,
    groupIds.length > 0 ? { where: [['id', 'in', groupIds]], limit: groupIds.length } : null,
  );
  return sortByName(getLoadedData(groups) ?? []);
}

/** Both lists are newest first. */
export function useFamilyDocuments(): Loadable<FamilyDocuments> {
  const { familyId } = useAccount().user;
  const loadableGroupIds = useFamilyGroupIds();
  const groupIds = getLoadedData(loadableGroupIds) ?? [];
  const openDocuments = useQuery(
    documentsCollection,
    groupIds.length > 0
      ? {
          where: [
            ['groupIds', 'array-contains-any', groupIds],
            ['isOpen', '==', true],
          ],
          orderBy: [['publishedAt', 'desc']],
          limit: MAX_OPEN_DOCUMENT_COUNT,
        }
      : null,
  );
  const familyResponses = useQuery(
    docResponsesCollection,
    familyId
      ? { where: [['familyId', '==', familyId]], orderBy: [['confirmedAt', 'desc']], limit: MAX_RESPONSE_COUNT }
      : null,
  );

  return mapLoadable(combineLoadables(openDocuments, familyResponses, loadableGroupIds), ([documents, responses]) => ({
    pendingDocuments: listPendingDocuments(documents, responses),
    responses,
  }));
}
