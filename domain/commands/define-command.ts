import type { z } from 'zod';
import type { AccountStatus, Role } from '@/domain/account/user';

/**
 * The response to a repeated `requestId`, which never changes data.
 * - `storedOutput`: the output stored in the ActivityLog row.
 * - `recompute`: the handler runs again and its writes are discarded. For reads whose output must not be logged.
 * - `refuse`: the reason `alreadyProcessed`. For outputs that contain a secret, which is never stored.
 */
export type ReplayPolicy = 'storedOutput' | 'recompute' | 'refuse';

export interface CommandDefinition<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  roles: readonly Role[];
  statuses: readonly AccountStatus[];
  replay: ReplayPolicy;
  input: Input;
  output: Output;
}

type OptionalKey = 'statuses' | 'replay';

export function defineCommand<Input extends z.ZodType, Output extends z.ZodType>(
  definition: Omit<CommandDefinition<Input, Output>, OptionalKey> & Partial<Pick<CommandDefinition, OptionalKey>>,
): CommandDefinition<Input, Output> {
  return { statuses: ['active'], replay: 'storedOutput', ...definition };
}
