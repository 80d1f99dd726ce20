export type AuthorizationsReason =
  | 'relativeAuthorizationDisabled'
  | 'studentNotInFamily'
  | 'validityEnded'
  | 'validityReversed'
  | 'validityTooLong'
  | 'validityTooFarAhead'
  | 'holderUnknown'
  | 'holderInFamily'
  | 'authorizationClosed';
