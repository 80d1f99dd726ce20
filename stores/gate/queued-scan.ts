import { z } from 'zod';
import { gateOperationSchema, operationResultSchema } from '@/domain/gate/operation';

export const queuedScanSchema = z.object({
  sequenceNumber: z.number(),
  operation: gateOperationSchema,
  /** Null until the server answers. */
  result: operationResultSchema.nullable(),
  /** Whether the operation has thrown on the server. It stays unanswered, and each flush sends it again. */
  hasServerError: z.boolean(),
});
export type QueuedScan = z.infer<typeof queuedScanSchema>;

export type ScanStatus = 'waiting' | 'refused' | 'conflict' | 'synced';

export function getScanStatus({ result }: QueuedScan): ScanStatus {
  if (result === null) return 'waiting';
  if (!result.isAccepted) return 'refused';
  return result.output.conflictReason === null ? 'synced' : 'conflict';
}

/** Only a refused scan that staff saw accepted describes something that happened and is missing from the log. */
export function isResendable(scan: QueuedScan): boolean {
  return getScanStatus(scan) === 'refused' && scan.operation.isAcceptedOffline;
}
