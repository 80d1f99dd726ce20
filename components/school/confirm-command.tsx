import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { CommandInput, CommandName } from '@/domain/commands/command-table';
import { useSaveCommand } from '@/hooks/school/use-save-command';

export interface ConfirmationText {
  action: string;
  title: string;
  /** Names what is lost. */
  message: string;
  done: string;
}

interface ConfirmCommandProps<Name extends CommandName> {
  command: Name;
  input: CommandInput<Name>;
  text: ConfirmationText;
  isDestructive?: boolean;
  onAccepted?(): void;
}

/** Runs a command after a confirmation. A refusal stays in the sheet. */
export function ConfirmCommandSheet<Name extends CommandName>({
  command,
  input,
  text,
  isDestructive = true,
  onAccepted,
  onClose,
  children,
}: ConfirmCommandProps<Name> & { onClose(): void; children?: ReactNode }): ReactNode {
  function finishCommand(): void {
    onClose();
    onAccepted?.();
  }
  const { runCommand, isPending, refusal } = useSaveCommand(command, finishCommand, text.done);

  return (
    <ConfirmSheet
      title={text.title}
      message={text.message}
      confirmLabel={text.action}
      variant={isDestructive ? 'destructive' : 'primary'}
      isPending={isPending}
      refusal={refusal}
      onConfirm={() => runCommand(input)}
      onClose={onClose}
    >
      {children}
    </ConfirmSheet>
  );
}

export function ConfirmCommandButton<Name extends CommandName>({
  icon,
  variant = 'danger',
  ...props
}: Omit<ConfirmCommandProps<Name>, 'isDestructive'> & Pick<ButtonProps, 'icon' | 'variant'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant={variant} icon={icon} label={props.text.action} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmCommandSheet {...props} isDestructive={variant === 'danger'} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
