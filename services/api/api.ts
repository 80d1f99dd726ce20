import type { z } from 'zod';
import type { CommandInput, CommandName, CommandOutput } from '@/domain/commands/command-table';
import type { Result } from '@/domain/commands/result';
import type { GateOperation, OperationResult } from '@/domain/gate/operation';
import type { Unsubscribe } from '@/utils/emitter';

/** The callable functions. A transport error resolves as a refusal; no method rejects. */
export interface Api {
  /** Pass the same `requestId` to retry a request whose response was lost. */
  runCommand<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
    requestId?: string,
  ): Promise<Result<CommandOutput<Name>>>;
  /** Calls a function whose payload is a `Result`. */
  callFunction<Output>(functionName: string, data: unknown, outputSchema: z.ZodType<Output>): Promise<Result<Output>>;
  syncScans(schoolId: string, operations: readonly GateOperation[]): Promise<Result<OperationResult[]>>;
  checkConnection(): Promise<boolean>;
  /** Reports after each call whether the backend answered. */
  onReachability(listener: (isReachable: boolean) => void): Unsubscribe;
}
