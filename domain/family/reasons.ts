export type FamilyReason =
  | 'masterNotDeletable'
  | 'relativeNotPending'
  | 'relativePhotoChanged'
  | 'successorNotEligible'
  | 'linkCodeInvalid'
  | 'studentAlreadyLinked'
  | 'linkedStudentLimitReached';
