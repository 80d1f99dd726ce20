import { setTimeout as delay } from 'node:timers/promises';
import { buildAuthorization } from '@/dev/seed/builders';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { studentsCollection } from '@/domain/school/student';
import { generateId } from '@/functions/src/codes/generate-code';
import {
  buildCancelEvent,
  buildCancelQueued,
  buildDeliver,
  buildEnqueue,
  buildEntry,
  buildExit,
  identifyAuthorization,
  identifyStudent,
  identifyUser,
} from '@/tests/support/gate-actions';
import { buildRestriction } from '@/tests/support/gate-fixtures';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { startGateDevice } from '@/tests/support/test-gate';
import { createTestFamily, saveDocument } from '@/tests/support/test-school';
import { createOutcomeChecker } from './outcome-checker';
import { createReleaseModel } from './release-model';

/** Runs steps for a new family on one gate store per client, and checks each outcome against the model. */
export async function createGateSimulation({ school, stranger, gateClients, observedCases }) {
  const { family, master, relative, student, sibling } = await createTestFamily(school);
  const students = [student, await saveDocument(school, studentsCollection, { ...sibling, mayLeaveAlone: true })];
  const studentIds = students.map(({ id }) => id);
  const authorization = await saveDocument(
    school,
    authorizationsCollection,
    buildAuthorization({
      id: generateId(),
      familyId: family.id,
      studentIds,
      createdBy: master.id,
      validFrom: Date.now(),
    }),
  );
  const masterClient = await signInAs(master);
  const gates = await Promise.all(gateClients.map(({ client, staff }) => startGateDevice(client, school, staff)));
  const model = createReleaseModel(sibling.id);
  const checker = createOutcomeChecker({ school, family, model, observedCases });
  const receiverByEntryId = new Map();

  function identifyReceiver(receiver, target) {
    if (receiver === 'alone') return identifyStudent(target);
    return receiver === 'pickupCode'
      ? identifyAuthorization(authorization)
      : identifyUser({ master, relative, stranger }[receiver]);
  }

  /** Returns null when the gate shows nothing to deliver or cancel. */
  function buildAction({ type, receiver }, gate, target) {
    const { records } = gate.getStore().getState();
    const status = [...records.dailyStudentStatuses.values()].find(({ studentId }) => studentId === target.id);
    const entry = records.carouselEntries.get(status?.carouselEntryId);
    const transition = status?.transitions.at(-1);
    // Staff acknowledge every alert, which must never release a student to the restricted account itself.
    const acknowledgedIds = buildRestriction(target, relative.id).people.map(({ id }) => id);
    if (type === 'entry') return buildEntry(identifyStudent(target), [target]);
    if (type === 'exit') return buildExit(identifyReceiver(receiver, target), [target], { acknowledgedIds });
    if (type === 'enqueue') return buildEnqueue(identifyReceiver(receiver, target), [target], { acknowledgedIds });
    if (type === 'cancelEvent') return transition ? buildCancelEvent(target, transition.accessEventId) : null;
    if (!entry) return null;
    return type === 'deliver' ? buildDeliver(entry, acknowledgedIds) : buildCancelQueued(entry);
  }

  async function submitAction(step, stepIndex, gate, target) {
    const action = buildAction(step, gate, target);
    if (!action) return;

    const isResponseLost = step.isResponseLost && gate.network.getMode() === 'online';
    if (isResponseLost) gate.network.setMode('dropResponses');
    const { status } = await gate.getStore().submitAction(action);
    if (isResponseLost) {
      observedCases.add('lostResponse');
      await gate.getStore().queue.flushScans();
      gate.network.setMode('offline');
    }

    const requestId = gate.getLastRequestId();
    const id = `${requestId}_${target.id}`;
    if (action.type === 'enqueue') receiverByEntryId.set(id, step.receiver);
    const receiver = action.type === 'deliver' ? receiverByEntryId.get(action.entryId) : step.receiver;
    checker.addSubmission({ id, requestId, gate, action, status, stepIndex, receiver, studentId: target.id });
    await checker.checkGate(gate);
  }

  async function reconnectGate(gate) {
    gate.network.setMode('online');
    await checker.checkGate(gate);
  }

  async function revokeReceiver(receiver, commandName, input) {
    if (model.isRevoked(receiver)) return;
    getOutput(await masterClient.api.runCommand(commandName, input));
    model.revokeReceiver(receiver);
  }

  return {
    async runStep(step, stepIndex) {
      const gate = gates[step.gateIndex];
      const target = students[step.studentIndex];
      // Gives each step a distinct timestamp.
      await delay(2);
      switch (step.type) {
        case 'disconnect':
          return gate.network.setMode('offline');
        case 'reconnect':
          return reconnectGate(gate);
        case 'restart':
          return gate.restartApp();
        case 'revokeCode':
          return revokeReceiver('pickupCode', 'revokeAuthorization', { authorizationId: authorization.id });
        case 'deleteRelative':
          return revokeReceiver('relative', 'deleteRelative', { userId: relative.id });
        case 'restrict':
          // The account stays active, so only the restriction can refuse the release.
          model.restrictReceiver(target.id, 'relative');
          return saveDocument(school, pickupRestrictionsCollection, buildRestriction(target, relative.id));
        default:
          return submitAction(step, stepIndex, gate, target);
      }
    },
    async checkFinalState() {
      for (const gate of gates) await reconnectGate(gate);
      await checker.checkAccessLog();
    },
    stop: () => gates.forEach((gate) => gate.stop()),
  };
}
