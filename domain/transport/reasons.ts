export type TransportReason = 'routeInUse' | 'routeStopInUse' | 'routeNameTaken' | 'routeLimitReached';
