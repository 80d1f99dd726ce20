import type { RedemptionOutput, RedemptionRequest, RedemptionType, SchoolPreview } from '@/domain/account/redemption';
import type { Result } from '@/domain/commands/result';
import type { School } from '@/domain/school/school';
import type { ServerServices } from '@/functions/src/services';

/** One request of a signed-out caller. */
export interface RedemptionContext {
  services: ServerServices;
  now: number;
  clientAddress: string;
}

export type RedemptionHandler<Type extends RedemptionType> = (
  redemption: RedemptionContext,
  request: RedemptionRequest<Type>,
) => Promise<Result<RedemptionOutput<Type>>>;

export function getSchoolPreview({ name, privacyNotice }: School): SchoolPreview {
  return { schoolName: name, privacyNotice };
}
