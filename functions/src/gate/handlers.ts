import { lookUpHeldAuthorizations } from './look-up-held-authorizations';
import { lookUpPickupCode } from './look-up-pickup-code';
import { resolveConflict } from './resolve-conflict';

export const gateHandlers = { lookUpHeldAuthorizations, lookUpPickupCode, resolveConflict };
