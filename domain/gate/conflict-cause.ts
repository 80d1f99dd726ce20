import type { ReasonCode } from '@/domain/commands/reason-code';

export type ConflictCause =
  | 'duplicate'
  | 'restricted'
  | 'unauthorized'
  | 'credential'
  | 'validation'
  | 'route'
  | 'cancelled'
  | 'alert'
  | 'withdrawn'
  | 'clock'
  | 'other';

const CAUSE_BY_REASON: Partial<Record<ReasonCode, ConflictCause>> = {
  alreadyRegistered: 'duplicate',
  alreadyReleased: 'duplicate',
  receiverRestricted: 'restricted',
  accountInactive: 'unauthorized',
  notAuthorized: 'unauthorized',
  codeUnknown: 'credential',
  tagUnknown: 'credential',
  tokenInvalid: 'credential',
  tokenExpired: 'credential',
  validationRequired: 'validation',
  validationDenied: 'validation',
  wrongRoute: 'route',
  entryNotQueued: 'cancelled',
  acknowledgementRequired: 'alert',
  studentWithdrawn: 'withdrawn',
  clockAhead: 'clock',
};

/** A refusal's own text tells staff to keep the student, so a conflict is described by its cause. */
export function getConflictCause(reason: ReasonCode): ConflictCause {
  return CAUSE_BY_REASON[reason] ?? 'other';
}
