import { z } from 'zod';
import { createResultSchema, reasonCodeSchema } from '@/domain/commands/result';
import { idSchema, reasonTextSchema, timestampSchema } from '@/domain/database/fields';
import { MAX_QR_TOKEN_LENGTH } from './qr-token';

/** What the person presented. `photo` means that staff found them in a list and compared the photograph. */
export const proofSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('qr'), qrToken: z.string().max(MAX_QR_TOKEN_LENGTH) }),
  z.object({ method: z.literal('nfc'), tagId: z.string().max(64) }),
  // A null code is a manual action from the student log.
  z.object({ method: z.literal('manual'), code: z.string().max(40).nullable() }),
  z.object({ method: z.literal('photo') }),
]);
export type Proof = z.infer<typeof proofSchema>;

export const identificationSchema = z.object({
  subjectType: z.enum(['user', 'student', 'authorization', 'visit']),
  subjectId: idSchema,
  proof: proofSchema,
  scannedAt: timestampSchema,
});
export type Identification = z.infer<typeof identificationSchema>;

const idListSchema = z
  .array(idSchema)
  .max(40)
  .refine((ids) => new Set(ids).size === ids.length, 'ids must be unique');

const releaseFields = {
  identification: identificationSchema,
  studentIds: idListSchema,
  /** The authorizations that name the identified user's account. */
  authorizationIds: idListSchema,
  /** The ids of the restricted people and of the flag that staff acknowledged. */
  acknowledgedIds: idListSchema,
};

const gateActionSchema = z.discriminatedUnion('type', [
  // With no studentIds, `entry` and `exit` register the identified adult.
  z.object({ type: z.literal('entry'), identification: identificationSchema, studentIds: idListSchema }),
  z.object({ type: z.literal('exit'), ...releaseFields }),
  z.object({ type: z.literal('enqueue'), ...releaseFields, studentIds: idListSchema.min(1), islandId: idSchema }),
  z.object({
    type: z.literal('board'),
    identification: identificationSchema,
    routeId: idSchema,
    acknowledgedIds: idListSchema,
  }),
  z.object({ type: z.literal('deliver'), studentId: idSchema, entryId: idSchema, acknowledgedIds: idListSchema }),
  z.object({ type: z.literal('cancelQueued'), studentId: idSchema, entryId: idSchema, reason: reasonTextSchema }),
  z.object({ type: z.literal('cancelEvent'), studentId: idSchema, accessEventId: idSchema, reason: reasonTextSchema }),
]);
export type GateAction = z.infer<typeof gateActionSchema>;
export type GateActionType = GateAction['type'];
export type GateActionOf<Type extends GateActionType> = Extract<GateAction, { type: Type }>;

export const gateOperationSchema = z.object({
  /** Unchanged from the first attempt to the last replay. */
  requestId: z.uuid(),
  staffId: idSchema,
  /** When staff pressed the button. */
  confirmedAt: timestampSchema,
  /** True when staff saw the action accepted without an answer from the server. */
  isAcceptedOffline: z.boolean(),
  action: gateActionSchema,
});
export type GateOperation = z.infer<typeof gateOperationSchema>;

export const MAX_SYNC_BATCH_SIZE = 25;

/** Each operation is parsed separately, so that a malformed one blocks no other. */
export const syncScansRequestSchema = z.object({
  schoolId: idSchema,
  operations: z.array(z.unknown()).max(MAX_SYNC_BATCH_SIZE),
});

export const operationResultSchema = createResultSchema(z.object({ conflictReason: reasonCodeSchema.nullable() }));
export type OperationResult = z.infer<typeof operationResultSchema>;

export function getActionStudentIds(action: GateAction): string[] {
  if (action.type === 'board') return [action.identification.subjectId];
  return 'studentIds' in action ? action.studentIds : [action.studentId];
}
