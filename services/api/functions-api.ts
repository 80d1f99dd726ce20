import { z } from 'zod';
import { COMMANDS } from '@/domain/commands/command-table';
import { createRefusal, createResultSchema, type Result } from '@/domain/commands/result';
import { operationResultSchema } from '@/domain/gate/operation';
import { SECOND_MS } from '@/domain/time/duration';
import type { Clock } from '@/services/clock/clock';
import { createEmitter } from '@/utils/emitter';
import type { Api } from './api';
import type { HttpClient } from './http-client';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const responseSchema = z.object({ result: z.object({ serverTime: z.number(), payload: z.unknown() }) });

export function createFunctionsApi(httpClient: HttpClient, clock: Clock, generateUuid: () => string): Api {
  const reachability = createEmitter<boolean>();

  async function fetchPayload<T>(functionName: string, data: unknown, payloadSchema: z.ZodType<T>): Promise<Result<T>> {
    const sentAt = clock.getDeviceTime();
    const response = await httpClient.sendRequest({
      method: 'POST',
      url: functionName,
      data: { data },
      timeout: REQUEST_TIMEOUT_MS,
    });
    if (!response.isAccepted) {
      reachability.emit(response.reason !== 'offline');
      return response;
    }

    const result = responseSchema.safeParse(response.output).data?.result;
    const payload = payloadSchema.safeParse(result?.payload);
    if (!result || !payload.success) return createRefusal('serverError');

    clock.recordServerTime(result.serverTime, sentAt, clock.getDeviceTime());
    reachability.emit(true);
    return { isAccepted: true, output: payload.data };
  }

  async function callFunction<Output>(
    functionName: string,
    data: unknown,
    outputSchema: z.ZodType<Output>,
  ): Promise<Result<Output>> {
    const payload = await fetchPayload(functionName, data, createResultSchema(outputSchema));
    return payload.isAccepted ? payload.output : payload;
  }

  return {
    callFunction,
    runCommand: (name, input, requestId = generateUuid()) =>
      callFunction('runCommand', { name, requestId, input }, COMMANDS[name].output),
    syncScans: (schoolId, operations) =>
      fetchPayload('syncScans', { schoolId, operations }, z.array(operationResultSchema).length(operations.length)),
    checkConnection: async () => (await fetchPayload('syncScans', null, z.unknown())).isAccepted,
    onReachability: reachability.subscribe,
  };
}
