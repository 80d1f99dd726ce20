import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmCommandSheet } from '@/components/school/confirm-command';
import { StatusChip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { useAccount } from '@/contexts/account-context';
import { deletionRequestsCollection } from '@/domain/account/deletion-request';
import { useDocument } from '@/hooks/data/use-document';
import { useFormatters } from '@/hooks/time/use-formatters';
import { getLoadedData } from '@/utils/loadable';

const COMMAND_BY_ACTION = { request: 'requestAccountDeletion', withdraw: 'withdrawDeletionRequest' } as const;
type DeletionAction = keyof typeof COMMAND_BY_ACTION;

function DeletionActionSheet({ action, onClose }: { action: DeletionAction; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { role } = useAccount().user;

  return (
    <ConfirmCommandSheet
      command={COMMAND_BY_ACTION[action]}
      input={{}}
      text={t(`deletion.${action}`, { returnObjects: true })}
      isDestructive={action === 'request'}
      onClose={onClose}
    >
      {action === 'request' && role === 'master' && (
        <Notice tone="warning" message={t('deletion.request.masterNote')} />
      )}
    </ConfirmCommandSheet>
  );
}

/** Requests the deletion of the user's own account, and shows the status of that request. */
export function DeletionRequestRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const request = getLoadedData(useDocument(deletionRequestsCollection, useAccount().user.id));
  const [action, setAction] = useState<DeletionAction | null>(null);
  const isDeclined = request?.status === 'declined';

  return (
    <>
      {request?.status === 'pending' ? (
        <ChipRow
          icon="trash-outline"
          title={t('deletion.row.requested')}
          subtitle={formatDateTime(request.requestedAt)}
          chipLabel={t('deletion.row.pending')}
          chip={<StatusChip tone="warning" label={t('deletion.row.pending')} />}
          onPress={() => setAction('withdraw')}
        />
      ) : (
        <Row
          icon="trash-outline"
          title={t('deletion.row.title')}
          subtitle={isDeclined ? t('deletion.row.declined', { reason: request.declineReason }) : t('deletion.row.hint')}
          onPress={() => setAction('request')}
        />
      )}
      {action && <DeletionActionSheet action={action} onClose={() => setAction(null)} />}
    </>
  );
}
