import type { GateActionOf, Identification } from '@/domain/gate/operation';

function createManualIdentification(studentId: string, now: number): Identification {
  return { subjectType: 'student', subjectId: studentId, proof: { method: 'manual', code: null }, scannedAt: now };
}

export function createManualEntry(studentId: string, now: number): GateActionOf<'entry'> {
  return { type: 'entry', identification: createManualIdentification(studentId, now), studentIds: [studentId] };
}

/** An exit with no receiver. */
export function createManualExit(studentId: string, acknowledgedIds: string[], now: number): GateActionOf<'exit'> {
  return {
    type: 'exit',
    identification: createManualIdentification(studentId, now),
    studentIds: [studentId],
    authorizationIds: [],
    acknowledgedIds,
  };
}
