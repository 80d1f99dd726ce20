import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import type { GateAction, GateOperation, Identification } from '@/domain/gate/operation';
import { buildEnqueue, buildOperation } from './gate-actions';
import { getOutput, signInAs } from './test-client';
import { readDocuments } from './test-school';

/** Sends gate actions straight to `syncScans` as `staff`. */
export async function createTestGate(staff) {
  const client = await signInAs(staff);

  async function sendOperations(operations: GateOperation[]) {
    return getOutput(await client.api.syncScans(staff.schoolId, operations));
  }

  async function sendAction(action: GateAction, fields: Partial<GateOperation> = {}) {
    return (await sendOperations([buildOperation(staff, action, fields)]))[0];
  }

  /** Returns the new carousel entry. */
  async function enqueueStudent(identification: Identification, student) {
    getOutput(await sendAction(buildEnqueue(identification, [student])));
    const entries = await readDocuments({ id: staff.schoolId }, carouselEntriesCollection);
    return entries.find(({ studentId, status }) => studentId === student.id && status === 'queued');
  }

  return { ...client, sendOperations, sendAction, enqueueStudent };
}
