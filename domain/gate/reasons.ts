import type { QrTokenReason } from './qr-token';

export type IdentificationReason = QrTokenReason | 'codeUnknown' | 'tagUnknown' | 'scanExpired' | 'clockAhead';

export type GateReason =
  | IdentificationReason
  | 'receiverRestricted'
  | 'accountInactive'
  | 'notAuthorized'
  | 'authorizationRevoked'
  | 'authorizationExpired'
  | 'authorizationNotStarted'
  | 'authorizationUsed'
  | 'acknowledgementRequired'
  | 'studentWithdrawn'
  | 'alreadyRegistered'
  | 'alreadyReleased'
  | 'alreadyOnCampus'
  | 'alreadyQueued'
  | 'validationRequired'
  | 'validationDenied'
  | 'wrongRoute'
  | 'visitEnded'
  | 'entryNotQueued'
  | 'entryDelivered'
  | 'eventNotCancellable'
  | 'offlineForeignReceiver'
  | 'offlineValidationRequired'
  | 'offlineCarousel'
  | 'storageFull'
  | 'directoryMissing'
  | 'studentCardRequired'
  | 'conflictAlreadyResolved';
