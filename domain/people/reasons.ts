export type PeopleReason =
  | 'personEmailInUse'
  | 'signInEmailLocked'
  | 'familyHasMaxMembers'
  | 'familyHasStudents'
  | 'relativeRoleFixed'
  | 'accessEndInPast'
  | 'masterNotRemovable'
  | 'personNotActive'
  | 'personNotSuspended'
  | 'personRestricted'
  | 'tagInUse';
