import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonCard } from '@/components/gate/person-card';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { layout } from '@/constants/layout';
import { useGateStore } from '@/contexts/stores-context';
import { getConflictCause } from '@/domain/gate/conflict-cause';
import { useRefusalText } from '@/hooks/ui/use-refusal-text';
import { isResendable, type QueuedScan } from '@/stores/gate/queued-scan';
import { useOperationDescription } from './use-operation-description';

function ScanNotice({ scan: { operation, result, hasServerError } }: { scan: QueuedScan }): ReactNode {
  const { t } = useTranslation();
  const getRefusalText = useRefusalText();

  if (result === null) {
    if (hasServerError) return <Notice tone="warning" message={t('sync.serverError')} />;
    return (
      !operation.isAcceptedOffline && <Notice tone="warning" icon="time-outline" message={t('sync.unconfirmed')} />
    );
  }
  if (!result.isAccepted) return <Notice tone="danger" message={getRefusalText(result)} />;

  const { conflictReason } = result.output;
  const reason = conflictReason && t(`conflicts.causes.${getConflictCause(conflictReason)}`);
  return reason !== null && <Notice tone="warning" message={t('sync.conflictRecorded', { reason })} />;
}

export function QueuedScanCard({ scan }: { scan: QueuedScan }): ReactNode {
  const { t } = useTranslation();
  const { queue } = useGateStore();
  const { requestId } = scan.operation;
  const { names, photoUrl, details } = useOperationDescription(scan.operation);
  const [isConfirming, setIsConfirming] = useState(false);
  const canResend = isResendable(scan);
  const dismissScan = (): void => queue.removeAnsweredScans([requestId]);

  return (
    <PersonCard testID="queued-scan" name={names} photoUrl={photoUrl} details={details}>
      <ScanNotice scan={scan} />
      {scan.result && (
        <View style={layout.row}>
          <Button
            isCompact
            variant="secondary"
            label={t('sync.dismiss')}
            accessibilityLabel={t('sync.dismissLabel', { names })}
            onPress={canResend ? () => setIsConfirming(true) : dismissScan}
            style={layout.fill}
          />
          {canResend && (
            <Button
              isCompact
              variant="secondary"
              label={t('common.tryAgain')}
              accessibilityLabel={t('sync.retryLabel', { names })}
              onPress={() => queue.resendRefusedScan(requestId)}
              style={layout.fill}
            />
          )}
        </View>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('sync.dismissTitle')}
          message={t('sync.dismissMessage', { names })}
          confirmLabel={t('sync.dismiss')}
          onConfirm={dismissScan}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </PersonCard>
  );
}
