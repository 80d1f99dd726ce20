import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import type { CommandName } from '@/domain/commands/command-table';
import { ConfirmCommandSheet, type ConfirmedCommand } from './confirm-command-sheet';

/** For the header of a screen about one record. Leaves the screen after the deletion. */
export function DeleteRecordButton<Name extends CommandName>(command: ConfirmedCommand<Name>): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton icon="trash-outline" label={t('common.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && <ConfirmCommandSheet {...command} onAccepted={navigateBack} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
