import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/contexts/services-context';
import { useNfcRead } from '@/hooks/gate/use-nfc-read';
import type { NfcStopReason } from '@/services/nfc/start-nfc-read';
import { NfcGuide } from './nfc-guide';

const ICON_BY_STOP_REASON: Record<NfcStopReason, IconName> = {
  disabled: 'power-outline',
  cancelled: 'close-circle-outline',
  timedOut: 'time-outline',
  failed: 'alert-circle-outline',
};

interface NfcReadSheetProps {
  /** Receives a normalized id. The parent then unmounts the sheet. */
  onTag(tagId: string): void;
  onClose(): void;
  /** Another way to identify the person, shown when a read ends with no tag. */
  fallback?: ReactNode;
}

/** Guides the reading of one tag. */
export function NfcReadSheet({ onTag, onClose, fallback }: NfcReadSheetProps): ReactNode {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const { status, restartRead } = useNfcRead('single', onTag);

  if (status === 'reading') {
    const cancelButton = <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />;
    return (
      <Sheet title={t('gate.nfc.readTag')} onClose={onClose} footer={cancelButton}>
        <NfcGuide />
      </Sheet>
    );
  }

  const isDisabled = status === 'disabled';
  const footer = (
    <>
      {fallback}
      {isDisabled && <Button icon="settings-outline" label={t('common.openSettings')} onPress={nfc.openSettings} />}
      <Button
        variant={isDisabled ? 'secondary' : 'primary'}
        icon="refresh"
        label={t('common.tryAgain')}
        onPress={restartRead}
      />
    </>
  );
  return (
    <Sheet title={t('gate.nfc.readTag')} onClose={onClose} footer={footer}>
      <EmptyState
        icon={ICON_BY_STOP_REASON[status]}
        title={t(`gate.nfc.${status}.title`)}
        message={t(`gate.nfc.${status}.message`)}
      />
    </Sheet>
  );
}
