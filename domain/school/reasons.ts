export type SchoolReason =
  | 'groupNameInUse'
  | 'groupHasStudents'
  | 'groupHasDocuments'
  | 'exitTimeInUse'
  | 'exitScheduleHasStudents'
  | 'islandNameInUse'
  | 'islandLimitReached'
  | 'islandHasQueue'
  | 'externalIdInUse'
  | 'familyHasMaxStudents'
  | 'studentStillOnCampus'
  | 'studentNotEnrolled';
