import type { Proof } from './operation';
import { type QrPublicKey, verifyQrToken } from './qr-token';
import type { IdentificationReason } from './reasons';
import { getSubjectProfile, type Subject } from './subject';

export type ProofVerification =
  { isValid: true; subjectKey: string; mayBePickupCode: boolean } | { isValid: false; reason: IdentificationReason };

/** A proof identifies a subject when its `subjectKey` is one of these. */
export function listSubjectKeys(subject: Subject): string[] {
  const { tokenIds, nfcTagId, manualCode } = getSubjectProfile(subject);
  return Object.entries({ ...tokenIds, tag: nfcTagId, code: manualCode }).flatMap(([kind, id]) =>
    id ? `${kind}:${id}` : [],
  );
}

/** Verifies `proof` at `scannedAt`. A proof with no token, tag or code gets a key that no subject has. */
export function verifyProof(proof: Proof, qrPublicKey: QrPublicKey, scannedAt: number): ProofVerification {
  switch (proof.method) {
    case 'qr': {
      const verification = verifyQrToken(proof.qrToken, qrPublicKey, scannedAt);
      if (!verification.isValid) return verification;
      const { type, id } = verification.payload;
      return { isValid: true, subjectKey: `${type}:${id}`, mayBePickupCode: type === 'pickup' };
    }
    case 'nfc':
      return { isValid: true, subjectKey: `tag:${proof.tagId}`, mayBePickupCode: false };
    case 'manual':
      return { isValid: true, subjectKey: `code:${proof.code ?? ''}`, mayBePickupCode: /[A-Z]/.test(proof.code ?? '') };
    case 'photo':
      return { isValid: true, subjectKey: '', mayBePickupCode: false };
  }
}

export function getUnknownProofReason(proof: Proof): IdentificationReason {
  return proof.method === 'nfc' ? 'tagUnknown' : 'codeUnknown';
}

/** Returns why `proof` does not identify `subject` at `scannedAt`, or null. */
export function checkProof(
  subject: Subject,
  proof: Proof,
  qrPublicKey: QrPublicKey,
  scannedAt: number,
): IdentificationReason | null {
  // The holder of a pickup code must present it.
  if (proof.method === 'photo' && subject.type !== 'authorization') return null;
  if (proof.method === 'manual' && proof.code === null && subject.type === 'student') return null;

  const verification = verifyProof(proof, qrPublicKey, scannedAt);
  if (!verification.isValid) return verification.reason;
  return listSubjectKeys(subject).includes(verification.subjectKey) ? null : getUnknownProofReason(proof);
}
