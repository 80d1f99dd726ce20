import { useTranslation } from 'react-i18next';
import type { CommandName, CommandOutput } from '@/domain/commands/command-table';
import { type Command, useCommand } from '@/hooks/data/use-command';
import { showToast } from '@/stores/toast-store';

/** A command that shows `successMessage` ("Saved" by default) and calls `onAccepted` when it is accepted. */
export function useSaveCommand<Name extends CommandName>(
  name: Name,
  onAccepted: (output: CommandOutput<Name>) => void,
  successMessage?: string,
): Command<Name> {
  const { t } = useTranslation();
  const command = useCommand(name);
  return {
    ...command,
    async runCommand(input) {
      const result = await command.runCommand(input);
      if (result.isAccepted) {
        showToast(successMessage ?? t('common.saved'));
        onAccepted(result.output);
      }
      return result;
    },
  };
}
