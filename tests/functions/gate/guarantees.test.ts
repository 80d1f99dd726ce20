import fc from 'fast-check';
import { MINUTE_MS } from '@/domain/time/duration';
import { signInAs } from '@/tests/support/test-client';
import { createTestFamily, createTestSchool, createTestUser } from '@/tests/support/test-school';
import { createGateSimulation } from './gate-simulation';

const SEED = Number(process.env.GATE_SEED ?? 20270109);
const RUN_COUNT = Number(process.env.GATE_RUN_COUNT ?? 8);
const GROUP_COUNT = 32;
const GATE_COUNT = 3;

const WEIGHT_BY_STEP_TYPE = {
  entry: 10,
  exit: 20,
  enqueue: 3,
  deliver: 3,
  cancelQueued: 2,
  cancelEvent: 4,
  disconnect: 6,
  reconnect: 5,
  restart: 4,
  revokeCode: 1,
  deleteRelative: 1,
  restrict: 2,
};

const stepArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(WEIGHT_BY_STEP_TYPE).map(([type, weight]) => ({ arbitrary: fc.constant(type), weight })),
  ),
  gateIndex: fc.nat(GATE_COUNT - 1),
  studentIndex: fc.nat(1),
  receiver: fc.constantFrom('master', 'relative', 'relative', 'relative', 'pickupCode', 'stranger', 'alone'),
  isResponseLost: fc.nat(6).map((value) => value === 0),
});
// Independent steps rarely form a whole pickup, so some groups are one, with a random step while the student waits.
const pickupArbitrary = fc
  .tuple(stepArbitrary, stepArbitrary)
  .map(([step, interveningStep]) => [
    ...['reconnect', 'entry', 'enqueue'].map((type) => ({ ...step, type, isResponseLost: false })),
    interveningStep,
    { ...step, type: 'deliver' },
  ]);
const groupArbitrary = fc.oneof(
  { arbitrary: fc.tuple(stepArbitrary), weight: 8 },
  { arbitrary: pickupArbitrary, weight: 1 },
);
const sequenceArbitrary = fc
  .noBias(fc.array(groupArbitrary, { minLength: GROUP_COUNT, maxLength: GROUP_COUNT }))
  .map((groups) => groups.flat());

async function createGateClient(school) {
  const staff = await createTestUser(school, { role: 'staff' });
  return { staff, client: await signInAs(staff) };
}

it(
  'keeps guarantees 1 to 3 online, and records each offline breach as a conflict',
  async () => {
    const school = await createTestSchool();
    const { master: stranger } = await createTestFamily(school, 'Kim');
    const gateClients = await Promise.all(Array.from({ length: GATE_COUNT }, () => createGateClient(school)));
    const observedCases = new Set();

    const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
      const simulation = await createGateSimulation({ school, stranger, gateClients, observedCases });
      try {
        for (const [stepIndex, step] of steps.entries()) await simulation.runStep(step, stepIndex);
        await simulation.checkFinalState();
      } finally {
        simulation.stop();
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true, includeErrorInReport: true });

    // The property would hold trivially for sequences that provoke none of these.
    expect([...observedCases].sort()).toEqual([
      'accepted:deliver',
      'accepted:exit',
      'conflict:secondRelease',
      'conflict:wrongReceiver',
      'lostResponse',
      'refused:secondRelease',
      'refused:wrongReceiver',
    ]);
  },
  RUN_COUNT * MINUTE_MS,
);
