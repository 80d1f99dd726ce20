export type AccountReason =
  | 'wrongPassword'
  | 'wrongCurrentPassword'
  | 'accountDisabled'
  | 'photoAlreadySet'
  | 'registrationCodeNotValid'
  | 'recoveryNotValid'
  | 'alreadySignedUp'
  | 'signUpInProgress'
  | 'notSignedUp'
  | 'signInEmailInUse'
  | 'tooManyCodeAttempts'
  | 'successorRequired'
  | 'lastAdminRequired';
