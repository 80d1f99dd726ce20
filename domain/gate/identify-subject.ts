import type { GateRecords } from './gate-records';
import type { Proof } from './operation';
import type { IdentificationReason } from './reasons';
import { createStudentSubject, type Subject } from './subject';
import { getUnknownProofReason, verifyProof } from './verify-proof';

export type LocalIdentification =
  | { status: 'identified'; subject: Subject }
  | { status: 'needsLookup' }
  | { status: 'refused'; reason: IdentificationReason };

function listSubjects(records: GateRecords): Subject[] {
  return [
    ...Array.from(records.users.values(), (user): Subject => ({ type: 'user', user })),
    ...Array.from(records.students.values(), (student) => createStudentSubject(records, student)),
    ...Array.from(records.visits.values(), (visit): Subject => ({ type: 'visit', visit })),
  ];
}

/** Identifies `proof` from the device's records. Pickup codes are never on the device, so they need a lookup. */
export function identifySubject(
  records: GateRecords,
  proof: Proof,
  qrPublicKey: string,
  scannedAt: number,
): LocalIdentification {
  const verification = verifyProof(proof, qrPublicKey, scannedAt);
  if (!verification.isValid) return { status: 'refused', reason: verification.reason };

  const subject = listSubjects(records).find(verification.matchesSubject);
  if (subject) return { status: 'identified', subject };
  return verification.mayBePickupCode
    ? { status: 'needsLookup' }
    : { status: 'refused', reason: getUnknownProofReason(proof) };
}
