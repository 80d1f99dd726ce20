import { createCarpool } from './create-carpool';
import { createPickupCode } from './create-pickup-code';
import { createStandingAuthorization } from './create-standing-authorization';
import { lookUpCarpoolHolder } from './look-up-carpool-holder';
import { revokeAuthorization } from './revoke-authorization';

export const authorizationsHandlers = {
  createCarpool,
  createPickupCode,
  createStandingAuthorization,
  lookUpCarpoolHolder,
  revokeAuthorization,
};
