import type { DecodedIdToken } from 'firebase-admin/auth';
import { GrpcStatus } from 'firebase-admin/firestore';
import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';
import { GATE_ROLES, hasRole, isActiveUser, type User, usersCollection } from '@/domain/account/user';
import { activityLogsCollection, type ActivityTarget } from '@/domain/commands/activity-log';
import { createRefusal } from '@/domain/commands/result';
import { findById } from '@/domain/directory/directory';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { evaluateOperation, getOperationTime } from '@/domain/gate/evaluate-operation';
import type { GateRecords } from '@/domain/gate/gate-records';
import {
  type GateAction,
  type GateOperation,
  gateOperationSchema,
  getActionStudentIds,
  type OperationResult,
  operationResultSchema,
  syncScansRequestSchema,
} from '@/domain/gate/operation';
import { dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import { getSchoolDay } from '@/domain/time/school-time';
import { loadCallerSession } from '@/functions/src/commands/caller';
import { loadSchoolContext, type SchoolContext } from '@/functions/src/commands/context';
import { parseRequest } from '@/functions/src/commands/parse-request';
import { writeActivityLog } from '@/functions/src/commands/write-activity-log';
import type { DocumentReader } from '@/functions/src/database/document-reader';
import { runTransaction } from '@/functions/src/database/document-store';
import { openExitValidation } from '@/functions/src/exit-validations/open-exit-validation';
import type { ServerServices } from '@/functions/src/services';
import { loadNamedRecords, loadRelatedRecords } from './load-gate-records';
import { notifyGateChanges } from './notify-gate-changes';
import { writeGateChanges } from './write-gate-changes';

interface SyncRequest {
  services: ServerServices;
  token: DecodedIdToken | undefined;
  schoolId: string;
  now: number;
}

async function loadGateCaller(reader: DocumentReader, { token, now }: SyncRequest): Promise<User> {
  const { caller } = await loadCallerSession(reader, token);
  if (!isActiveUser(caller, now) || !hasRole(caller, GATE_ROLES)) {
    throw new HttpsError(
      'permission-denied',
      `syncScans is not allowed for role (${caller.role}) with status (${caller.status})`,
    );
  }
  return caller;
}

// Logs are append-only, so an operation that was refused online and then accepted offline needs a second row.
function getLogRowId(requestId: string, isAcceptedOffline: boolean): string {
  return isAcceptedOffline ? `${requestId}_offline` : requestId;
}

async function loadPreviousResult(
  reader: DocumentReader,
  { requestId, isAcceptedOffline }: GateOperation,
): Promise<OperationResult | null> {
  const [onlineRow, offlineRow] = await Promise.all([
    reader.get(activityLogsCollection, getLogRowId(requestId, false)),
    reader.get(activityLogsCollection, getLogRowId(requestId, true)),
  ]);
  const isOnlineResultFinal = onlineRow?.result.isAccepted || !isAcceptedOffline;
  const row = offlineRow ?? (isOnlineResultFinal ? onlineRow : null);
  return row && operationResultSchema.parse(row.result);
}

function getActivityTarget(action: GateAction): ActivityTarget {
  return {
    studentIds: getActionStudentIds(action),
    ...('identification' in action &&
      action.identification.subjectType === 'user' && { userId: action.identification.subjectId }),
    ...('reason' in action && { label: action.reason }),
  };
}

async function applyOperation(
  context: SchoolContext,
  caller: User,
  operation: GateOperation,
  namedRecords: GateRecords,
): Promise<OperationResult> {
  const { services, store, school, now } = context;
  const schoolDay = getSchoolDay(getOperationTime(operation, now), school.timeZone);
  const records = await loadRelatedRecords(store, operation.action, namedRecords, schoolDay);
  const evaluation = evaluateOperation(records, operation, {
    now,
    timeZone: school.timeZone,
    submittedBy: caller.id,
    qrPublicKey: services.tokenSigner.verifySignature,
  });
  if (!evaluation.isAccepted) {
    const student = findById(records.students, getActionStudentIds(operation.action)[0]);
    if (student && evaluation.reason === 'validationRequired')
      await openExitValidation(context, student, operation.staffId);
    return evaluation;
  }

  writeGateChanges(store, evaluation.output);
  await notifyGateChanges(context, records, evaluation.output);
  return { isAccepted: true, output: { conflictReason: evaluation.output.conflicts[0]?.reason ?? null } };
}

const timeZoneBySchoolId = new Map<string, string>();

/**
 * A status id depends on the school's time zone. Using the one that this instance saw last puts the statuses in the
 * transaction's first read, which saves a round trip. A wrong guess only wastes the read.
 */
async function prefetchStatuses(
  reader: DocumentReader,
  operation: GateOperation,
  { schoolId, now }: SyncRequest,
): Promise<void> {
  const timeZone = timeZoneBySchoolId.get(schoolId);
  if (!timeZone) return;
  const schoolDay = getSchoolDay(getOperationTime(operation, now), timeZone);
  await reader.getMany(
    dailyStudentStatusesCollection,
    getActionStudentIds(operation.action).map((studentId) => getDailyRecordId(schoolDay, studentId)),
  );
}

function processOperation(request: SyncRequest, operation: GateOperation): Promise<OperationResult> {
  const { services, schoolId, now } = request;
  return runTransaction(services.firestore, schoolId, async (store) => {
    const [caller, context, staff, previousResult, namedRecords] = await Promise.all([
      loadGateCaller(store, request),
      loadSchoolContext(services, store, schoolId, now),
      store.get(usersCollection, operation.staffId),
      loadPreviousResult(store, operation),
      loadNamedRecords(store, operation.action),
      prefetchStatuses(store, operation, request),
    ]);
    timeZoneBySchoolId.set(schoolId, context.school.timeZone);
    if (previousResult) return previousResult;

    const result = staff
      ? await applyOperation(context, caller, operation, namedRecords)
      : createRefusal('invalidInput');
    writeActivityLog(context, {
      id: getLogRowId(operation.requestId, operation.isAcceptedOffline),
      userId: caller.id,
      action: operation.action.type,
      target: getActivityTarget(operation.action),
      result,
    });
    return result;
  });
}

/** The errors after which the Firestore SDK itself retries a transaction. */
const transientErrorSchema = z.union([
  z.object({
    code: z.literal([
      GrpcStatus.ABORTED,
      GrpcStatus.CANCELLED,
      GrpcStatus.DEADLINE_EXCEEDED,
      GrpcStatus.INTERNAL,
      GrpcStatus.RESOURCE_EXHAUSTED,
      GrpcStatus.UNAUTHENTICATED,
      GrpcStatus.UNAVAILABLE,
      GrpcStatus.UNKNOWN,
    ]),
  }),
  z.object({ code: z.literal(GrpcStatus.INVALID_ARGUMENT), message: z.string().regex(/transaction has expired/) }),
]);

/**
 * A refused caller or a transient Firestore error fails the request, so that the gate repeats the batch in order.
 * Any other error fails only its operation, which would otherwise block the rest of the queue on every attempt.
 */
function handleOperationError(error: unknown, { requestId }: GateOperation): OperationResult {
  if (error instanceof HttpsError || transientErrorSchema.safeParse(error).success) throw error;
  logError(`The operation with requestId (${requestId}) failed`, error);
  return createRefusal('serverError');
}

/** Applies the operations in order, each in its own transaction, and returns one result per operation. */
export async function syncScans(
  services: ServerServices,
  request: Pick<CallableRequest<unknown>, 'auth' | 'data'>,
  now: number,
): Promise<OperationResult[]> {
  // Null data is a connection check. It reads nothing, and it keeps this function's instance running.
  if (request.data === null) return [];
  if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
  const { schoolId, operations } = parseRequest(syncScansRequestSchema, request.data);

  const syncRequest = { services, token: request.auth.token, schoolId, now };
  const results: OperationResult[] = [];
  for (const data of operations) {
    const operation = gateOperationSchema.safeParse(data).data;
    results.push(
      operation
        ? await processOperation(syncRequest, operation).catch((error: unknown) =>
            handleOperationError(error, operation),
          )
        : createRefusal('invalidInput'),
    );
  }
  return results;
}
