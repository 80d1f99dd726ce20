import { assignRouteStop } from './assign-route-stop';
import { deleteRoute } from './delete-route';
import { reissueBoardingPass } from './reissue-boarding-pass';
import { removeBoardingPass } from './remove-boarding-pass';
import { saveRoute } from './save-route';

export const transportHandlers = { assignRouteStop, deleteRoute, reissueBoardingPass, removeBoardingPass, saveRoute };
