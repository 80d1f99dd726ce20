import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { CommandInput, CommandName } from '@/domain/commands/command-table';
import { useCommand } from '@/hooks/data/use-command';
import { showToast } from '@/stores/toast-store';

export interface ConfirmedCommand<Name extends CommandName> {
  commandName: Name;
  input: CommandInput<Name>;
  text: { title: string; message: string; confirm: string; done: string };
}

export function ConfirmCommandSheet<Name extends CommandName>({
  commandName,
  input,
  text,
  onAccepted,
  onClose,
}: ConfirmedCommand<Name> & { onAccepted?(): void; onClose(): void }): ReactNode {
  const { runCommand, isPending, refusal } = useCommand(commandName);

  async function confirmCommand(): Promise<void> {
    if (!(await runCommand(input)).isAccepted) return;
    showToast(text.done);
    onClose();
    onAccepted?.();
  }

  return (
    <ConfirmSheet
      title={text.title}
      message={text.message}
      confirmLabel={text.confirm}
      isPending={isPending}
      refusal={refusal}
      onConfirm={confirmCommand}
      onClose={onClose}
    />
  );
}
