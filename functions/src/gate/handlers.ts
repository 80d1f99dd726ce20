import { lookUpHeldAuthorizations } from './look-up-held-authorizations';
import { lookUpPickupCode } from './look-up-pickup-code';

export const gateHandlers = { lookUpHeldAuthorizations, lookUpPickupCode };
