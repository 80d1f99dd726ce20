import { accessEventsCollection } from '@/domain/gate/access-event';
import { conflictsCollection } from '@/domain/gate/conflict';
import { readDocument, readDocuments } from '@/tests/support/test-school';

/** Compares what staff were told and what the server recorded with the release model. */
export function createOutcomeChecker({ school, family, model, observedCases }) {
  const uncheckedSubmissions = new Set();
  const recordedIds = [];

  async function checkRecordedRelease({ id, action, status, stepIndex, receiver, studentId }) {
    const release = { id, type: 'release', stepIndex, receiver, studentId };
    const breach = model.findBreach(release);
    const hasConflict = (await readDocument(school, conflictsCollection, id)) !== null;
    if (breach)
      expect({ breach, status, hasConflict }).toEqual({ breach, status: 'acceptedOffline', hasConflict: true });
    // The offline delivery of a cancelled entry is a conflict too, although it breaks no guarantee.
    else if (action.type === 'exit') expect(hasConflict).toBe(false);
    observedCases.add(breach ? `conflict:${breach}` : `accepted:${action.type}`);
    model.addEvent(release);
  }

  async function checkRecorded(submission) {
    const { id, action, status, stepIndex, studentId } = submission;
    expect(status).not.toBe('refused');
    recordedIds.push(id);
    if (action.type === 'entry') model.addEvent({ id, type: 'entry', stepIndex, studentId });
    else if (action.type === 'cancelEvent') model.cancelEvent(action.accessEventId);
    else await checkRecordedRelease(submission);
  }

  function checkUnrecorded(submission, isOnline) {
    const { requestId, gate, action, status } = submission;
    if (status === 'confirmed' || status === 'acceptedOffline') {
      // Only a cancellation can become obsolete while it waits, and it then stays in the queue with its reason.
      expect(gate.getStore().queue.findScan(requestId)?.result).toMatchObject({ reason: 'eventNotCancellable' });
    } else if (status === 'refused' && action.type === 'exit' && isOnline) {
      const breach = model.findBreach(submission);
      expect(breach).not.toBeNull();
      observedCases.add(`refused:${breach}`);
    }
  }

  return {
    addSubmission(submission) {
      // These actions write no access event.
      if (!['enqueue', 'cancelQueued'].includes(submission.action.type)) uncheckedSubmissions.add(submission);
    },
    /** Checks the submissions of `gate` that have a final state, in the order in which the server received them. */
    async checkGate(gate) {
      const isOnline = gate.network.getMode() === 'online';
      if (isOnline) await gate.waitUntilSynced();
      for (const submission of [...uncheckedSubmissions].filter((candidate) => candidate.gate === gate)) {
        const isRecorded = (await readDocument(school, accessEventsCollection, submission.id)) !== null;
        if (!isRecorded && !isOnline && submission.status !== 'refused') continue;
        uncheckedSubmissions.delete(submission);
        if (isRecorded) await checkRecorded(submission);
        else checkUnrecorded(submission, isOnline);
      }
    },
    async checkAccessLog() {
      const events = await readDocuments(school, accessEventsCollection, { where: [['familyId', '==', family.id]] });
      expect(events.map(({ id }) => id).sort()).toEqual(recordedIds.sort());
    },
  };
}
