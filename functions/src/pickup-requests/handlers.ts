import { requestPickup } from './request-pickup';
import { withdrawPickupRequest } from './withdraw-pickup-request';

export const pickupRequestsHandlers = { requestPickup, withdrawPickupRequest };
