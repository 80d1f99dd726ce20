export type RestrictionReason = 'restrictionOwnAccount' | 'restrictionNeedsSuccessor' | 'restrictionLimitReached';
