import { useRef, useState } from 'react';
import { useServices } from '@/contexts/services-context';
import type { CommandInput, CommandName, CommandOutput } from '@/domain/commands/command-table';
import type { Refusal, Result } from '@/domain/commands/result';

export interface Command<Name extends CommandName> {
  runCommand(input: CommandInput<Name>): Promise<Result<CommandOutput<Name>>>;
  isPending: boolean;
  /** The refusal of the latest run. */
  refusal: Refusal | null;
}

export function useCommand<Name extends CommandName>(name: Name): Command<Name> {
  const { api, generateUuid } = useServices();
  const [state, setState] = useState<Omit<Command<Name>, 'runCommand'>>({ isPending: false, refusal: null });
  // The server may have committed a request that got no answer, so the same input reuses its requestId.
  const unansweredRequest = useRef<{ inputKey: string; requestId: string } | null>(null);

  async function runCommand(input: CommandInput<Name>): Promise<Result<CommandOutput<Name>>> {
    const inputKey = JSON.stringify(input);
    if (unansweredRequest.current?.inputKey !== inputKey)
      unansweredRequest.current = { inputKey, requestId: generateUuid() };

    setState({ isPending: true, refusal: null });
    const result = await api.runCommand(name, input, unansweredRequest.current.requestId);
    const refusal = result.isAccepted ? null : result;
    if (refusal?.reason !== 'offline' && refusal?.reason !== 'serverError') unansweredRequest.current = null;
    setState({ isPending: false, refusal });
    return result;
  }

  return { ...state, runCommand };
}
