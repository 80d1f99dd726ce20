import type { ActivityTarget } from '@/domain/commands/activity-log';
import type { CommandName, CommandOutput, ParsedCommandInput } from '@/domain/commands/command-table';
import type { Refusal } from '@/domain/commands/result';
import type { CommandContext } from './context';

export interface Acceptance<Output> {
  isAccepted: true;
  output: Output;
  target: ActivityTarget;
}

/** A refusal also commits, so that attempt counters persist. A handler therefore checks before it writes. */
export type CommandHandler<Name extends CommandName> = (
  context: CommandContext,
  input: ParsedCommandInput<Name>,
) => Promise<Acceptance<CommandOutput<Name>> | Refusal>;

export function acceptCommand<Output>(output: Output, target: ActivityTarget = {}): Acceptance<Output> {
  return { isAccepted: true, output, target };
}
