export type VisitReason = 'visitEndTimePassed';
