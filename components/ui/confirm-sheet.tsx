import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@/domain/commands/result';
import { Button } from './button';
import { RefusalNotice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'destructive' | 'primary';
  isPending?: boolean;
  refusal?: Refusal | null;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'destructive',
  isPending,
  refusal = null,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <RefusalNotice refusal={refusal} />
      <Button variant={variant} label={confirmLabel} isLoading={isPending} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('common.notNow')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}
