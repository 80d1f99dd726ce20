import type { Proof } from './operation';
import { verifyQrToken } from './qr-token';
import type { IdentificationReason } from './reasons';
import { getSubjectProfile, type Subject } from './subject';

export type ProofVerification =
  | { isValid: true; matchesSubject: (subject: Subject) => boolean; mayBePickupCode: boolean }
  | { isValid: false; reason: IdentificationReason };

/** Verifies `proof` at `scannedAt` and returns a predicate for the subject that it identifies. */
export function verifyProof(proof: Proof, qrPublicKey: string, scannedAt: number): ProofVerification {
  switch (proof.method) {
    case 'qr': {
      const verification = verifyQrToken(proof.qrToken, qrPublicKey, scannedAt);
      if (!verification.isValid) return verification;
      const { type, id } = verification.payload;
      return {
        isValid: true,
        matchesSubject: (subject) => getSubjectProfile(subject).tokenIds[type] === id,
        mayBePickupCode: type === 'pickup',
      };
    }
    case 'nfc':
      return {
        isValid: true,
        matchesSubject: (subject) => getSubjectProfile(subject).nfcTagId === proof.tagId,
        mayBePickupCode: false,
      };
    case 'manual':
      return {
        isValid: true,
        matchesSubject: (subject) =>
          proof.code === null ? subject.type === 'student' : getSubjectProfile(subject).manualCode === proof.code,
        mayBePickupCode: /[A-Z]/.test(proof.code ?? ''),
      };
    case 'photo':
      // The holder of a pickup code must present it.
      return { isValid: true, matchesSubject: (subject) => subject.type !== 'authorization', mayBePickupCode: false };
  }
}

export function getUnknownProofReason(proof: Proof): IdentificationReason {
  return proof.method === 'nfc' ? 'tagUnknown' : 'codeUnknown';
}

/** Returns why `proof` does not identify `subject` at `scannedAt`, or null. */
export function checkProof(
  subject: Subject,
  proof: Proof,
  qrPublicKey: string,
  scannedAt: number,
): IdentificationReason | null {
  const verification = verifyProof(proof, qrPublicKey, scannedAt);
  if (!verification.isValid) return verification.reason;
  return verification.matchesSubject(subject) ? null : getUnknownProofReason(proof);
}
