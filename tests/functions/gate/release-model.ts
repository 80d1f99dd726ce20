// A statement of guarantees 1 and 2 that shares no code with domain/gate.

export type ReceiverName = 'master' | 'relative' | 'pickupCode' | 'stranger' | 'alone';

export interface ModelEvent {
  id: string;
  type: 'entry' | 'release';
  studentId: string;
  /** The position of the action in real time, which can be earlier than its replay. */
  stepIndex: number;
  receiver?: ReceiverName;
}

export function createReleaseModel(loneStudentId: string) {
  let events: ModelEvent[] = [];
  const revokedReceivers = new Set<ReceiverName>();
  const restrictions = new Set<string>();

  function isReceiverAllowed({ studentId, receiver }: ModelEvent) {
    if (receiver === 'stranger' || revokedReceivers.has(receiver)) return false;
    if (receiver === 'alone') return studentId === loneStudentId;
    if (receiver === 'pickupCode')
      return !events.some((event) => event.studentId === studentId && event.receiver === receiver);
    return !restrictions.has(`${studentId}:${receiver}`);
  }

  function isDuplicate({ studentId, stepIndex }: ModelEvent) {
    const timeline = events.filter((event) => event.studentId === studentId);
    const previousEvent = timeline.findLast((event) => event.stepIndex < stepIndex);
    const nextEvent = timeline.find((event) => event.stepIndex > stepIndex);
    return previousEvent?.type === 'release' || nextEvent?.type === 'release';
  }

  return {
    /** Returns the guarantee that `release` would break, or null. */
    findBreach(release: ModelEvent) {
      if (!isReceiverAllowed(release)) return 'wrongReceiver';
      return isDuplicate(release) ? 'secondRelease' : null;
    },
    addEvent(event: ModelEvent) {
      events = [...events, event].sort((first, second) => first.stepIndex - second.stepIndex);
    },
    cancelEvent(eventId: string) {
      events = events.filter(({ id }) => id !== eventId);
    },
    isRevoked: (receiver: ReceiverName) => revokedReceivers.has(receiver),
    revokeReceiver: (receiver: ReceiverName) => revokedReceivers.add(receiver),
    restrictReceiver: (studentId: string, receiver: ReceiverName) => restrictions.add(`${studentId}:${receiver}`),
  };
}
