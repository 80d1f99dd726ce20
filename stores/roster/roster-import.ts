import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Refusal } from '@/domain/commands/result';
import type { ImportSummary } from '@/domain/roster/commands';
import type { RosterComparison } from '@/domain/roster/compare-roster';
import { createImportBatches, mergeSummaries } from '@/domain/roster/import-batches';
import type { RosterPlan } from '@/domain/roster/plan-roster';
import type { Api } from '@/services/api/api';

export interface RosterImportState {
  status: 'running' | 'stopped' | 'completed';
  importedStudentCount: number;
  summary: ImportSummary;
  /** Why the import stopped. */
  refusal: Refusal | null;
}

export interface RosterImport extends StoreApi<RosterImportState> {
  importId: string;
  plan: RosterPlan;
  comparison: RosterComparison;
  /** Sends the batches that the server has not confirmed, in order, and stops at the first refusal. */
  sendRemainingBatches(): Promise<void>;
}

/** Keeps no state on disk: the command is idempotent, so after a restart the same file resumes the import. */
export function createRosterImport(
  { api, generateUuid }: { api: Pick<Api, 'runCommand'>; generateUuid(): string },
  plan: RosterPlan,
  comparison: RosterComparison,
): RosterImport {
  const importId = generateUuid();
  // A batch keeps its requestId, so a retry after a lost response returns the original counts.
  const pendingRequests = createImportBatches(importId, plan, comparison).map((batch) => ({
    batch,
    requestId: generateUuid(),
  }));
  const store = createStore<RosterImportState>(() => ({
    status: 'stopped',
    importedStudentCount: 0,
    summary: mergeSummaries([]),
    refusal: null,
  }));

  async function sendRemainingBatches(): Promise<void> {
    if (store.getState().status !== 'stopped') return;
    store.setState({ status: 'running', refusal: null });

    for (const { batch, requestId } of [...pendingRequests]) {
      const result = await api.runCommand('importRosterBatch', batch, requestId);
      if (!result.isAccepted) return store.setState({ status: 'stopped', refusal: result });

      pendingRequests.shift();
      store.setState(({ importedStudentCount, summary }) => ({
        importedStudentCount: importedStudentCount + batch.families.flatMap(({ students }) => students).length,
        summary: mergeSummaries([summary, result.output]),
      }));
    }
    store.setState({ status: 'completed' });
  }

  return { ...store, importId, plan, comparison, sendRemainingBatches };
}
