import {
  buildCancelEvent,
  buildCancelQueued,
  buildDeliver,
  buildEnqueue,
  buildEntry,
  buildExit,
  identifyAuthorization,
  identifyUser,
} from '@/tests/support/gate-actions';
import { master, NOW, pickupCode, student } from '@/tests/support/gate-fixtures';
import { createInMemoryGate } from '@/tests/support/in-memory-gate';

const masterScan = identifyUser(master, NOW);
const codeScan = identifyAuthorization(pickupCode, NOW);

let gate;
beforeEach(() => {
  gate = createInMemoryGate();
});

const enqueueStudent = (scan = masterScan) => gate.applyAction(buildEnqueue(scan, [student])).carouselEntries[0];
const recordEvent = (action) => gate.applyAction(action).accessEvents[0].id;

it('does not cancel a newer carousel entry in place of the named one', () => {
  const firstEntry = enqueueStudent();
  gate.applyAction(buildCancelQueued(firstEntry));
  enqueueStudent();

  expect(gate.applyAction(buildCancelQueued(firstEntry)).reason).toBe('entryNotQueued');
});

describe('cancelEvent', () => {
  it('records a cancellation that names the event', () => {
    const eventId = recordEvent(buildEntry(masterScan, [student]));

    expect(gate.applyAction(buildCancelEvent(student, eventId)).accessEvents).toMatchObject([
      { type: 'cancellation', cancelledEventId: eventId },
    ]);
  });

  it('restores the previous state', () => {
    gate.applyAction(buildEntry(masterScan, [student]));

    gate.applyAction(buildCancelEvent(student, recordEvent(buildExit(masterScan, [student]))));

    expect(gate.getStatus(student).state).toBe('onCampus');
  });

  it('makes a pickup code usable again', () => {
    const eventId = recordEvent(buildExit(codeScan, [student]));

    expect(gate.applyAction(buildCancelEvent(student, eventId)).authorizations).toMatchObject([{ usedStudentIds: [] }]);
  });

  it('refuses an event that is not the latest', () => {
    const eventId = recordEvent(buildEntry(masterScan, [student]));
    gate.applyAction(buildExit(masterScan, [student]));

    expect(gate.applyAction(buildCancelEvent(student, eventId)).reason).toBe('eventNotCancellable');
  });

  it('refuses a carousel delivery', () => {
    const eventId = recordEvent(buildDeliver(enqueueStudent()));

    expect(gate.applyAction(buildCancelEvent(student, eventId)).reason).toBe('eventNotCancellable');
  });
});
