export type PickupRequestsReason = 'studentNotAwaitingPickup';
