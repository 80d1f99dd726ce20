import { z } from 'zod';
import type { ReasonCode } from './reason-code';

export const reasonCodeSchema = z.custom<ReasonCode>((value) => typeof value === 'string');

/** Values that the reason's user text interpolates. */
export type RefusalDetails = Record<string, string | number>;

export interface Refusal {
  isAccepted: false;
  reason: ReasonCode;
  details: RefusalDetails;
}

const refusalSchema: z.ZodType<Refusal> = z.object({
  isAccepted: z.literal(false),
  reason: reasonCodeSchema,
  details: z.record(z.string(), z.union([z.string(), z.number()])),
});

export type Result<Output> = { isAccepted: true; output: Output } | Refusal;

export function createRefusal(reason: ReasonCode, details: RefusalDetails = {}): Refusal {
  return { isAccepted: false, reason, details };
}

export function createResultSchema<Output>(outputSchema: z.ZodType<Output>): z.ZodType<Result<Output>> {
  return z.union([z.object({ isAccepted: z.literal(true), output: outputSchema }), refusalSchema]);
}
