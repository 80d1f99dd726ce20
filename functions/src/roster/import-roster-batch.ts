import { groupByKeys } from '@/domain/roster/grouping';
import { mergeSummaries } from '@/domain/roster/import-batches';
import { getGroupKey } from '@/domain/roster/name-matching';
import type { PlannedStudent } from '@/domain/roster/planned-family';
import { reconcileFamilies } from '@/domain/roster/reconcile-family';
import { groupsCollection } from '@/domain/school/group';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import type { DocumentStore } from '@/functions/src/database/document-store';
import { revokeUserAccess } from '@/functions/src/family/revoke-user-access';
import { getBatchId, getLinkId, rosterBatchesCollection, rosterLinksCollection } from './collections';
import { loadEmptySchoolTime } from './load-empty-school-time';
import { loadSchoolSnapshot } from './load-school-snapshot';
import { type ImportContext, type RosterLink, writeFamilyChanges } from './write-family-changes';

/** Returns the id of every group by `getGroupKey`. */
async function createMissingGroups(
  store: DocumentStore,
  students: readonly PlannedStudent[],
): Promise<Map<string, string>> {
  const groups = await store.query(groupsCollection, {});
  const groupIdsByKey = new Map(groups.map(({ id, name }) => [getGroupKey(name), id]));
  for (const { groupName } of students) {
    if (groupName === null || groupIdsByKey.has(getGroupKey(groupName))) continue;
    const group = { id: generateId(), name: groupName };
    store.set(groupsCollection, group);
    groupIdsByKey.set(getGroupKey(groupName), group.id);
  }
  return groupIdsByKey;
}

function writeLinks({ store, school, snapshot }: ImportContext, links: readonly RosterLink[]): void {
  for (const [key, keyLinks] of groupByKeys(links, (link) => [link.key])) {
    const recordIds = [...new Set([...(snapshot.links.get(key) ?? []), ...keyLinks.map(({ recordId }) => recordId)])];
    store.set(rosterLinksCollection, { id: getLinkId(school.id, key), recordIds });
  }
}

export const importRosterBatch: CommandHandler<'importRosterBatch'> = async (context, batch) => {
  const { store } = context;
  const plannedStudents = batch.families.flatMap(({ students }) => students);
  const emptySchoolAt = await loadEmptySchoolTime(context, batch);
  const [snapshot, groupIdsByKey] = await Promise.all([
    loadSchoolSnapshot(context, batch.families, emptySchoolAt !== null),
    createMissingGroups(store, plannedStudents),
  ]);
  const importContext = { ...context, snapshot, groupIdsByKey };

  const familyChanges = reconcileFamilies(batch.families, snapshot);
  const outcomes = await Promise.all(familyChanges.map((changes) => writeFamilyChanges(importContext, changes)));
  writeLinks(
    importContext,
    outcomes.flatMap(({ links }) => links),
  );
  for (const member of new Set(familyChanges.flatMap(({ membersToSuspend }) => membersToSuspend)))
    await revokeUserAccess(context, member, 'suspended');

  // Includes the stored students whose id the file gives to another child.
  const knownStudentIds = Array.from(snapshot.studentsByExternalId.values(), ({ id }) => id);
  const writtenStudentIds = outcomes.flatMap(({ studentIds }) => studentIds);
  store.set(rosterBatchesCollection, {
    id: getBatchId(batch.importId, batch.batchIndex),
    batchCount: batch.batchCount,
    emptySchoolAt,
    listedStudentIds: [...new Set([...writtenStudentIds, ...knownStudentIds, ...batch.skippedStudentIds])],
    hasUnidentifiedRow: batch.hasUnidentifiedRow || writtenStudentIds.length < plannedStudents.length,
  });
  const label = `${batch.batchIndex + 1}/${batch.batchCount}`;
  return acceptCommand(mergeSummaries(outcomes), { recordId: batch.importId, label });
};
