export type RosterReason =
  | 'rosterTooLarge'
  | 'rosterTooManyRows'
  | 'rosterNotUtf8Csv'
  | 'rosterEmpty'
  | 'rosterUnbalancedQuote'
  | 'rosterNoIdColumn'
  | 'rosterNoNameColumn'
  | 'rosterNoRoleColumn'
  | 'rosterUnassignedPickupColumn'
  | 'rosterImportIncomplete'
  | 'rosterStudentListed';
