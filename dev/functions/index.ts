import { createFunctions } from '@/functions/src/create-functions';
import { createDevServices } from './create-dev-services';

export const { redeemCode, runCommand, syncScans, handleMediaRequest, processNotificationJob } =
  createFunctions(createDevServices());
