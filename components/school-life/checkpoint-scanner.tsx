import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusalPanel } from '@/components/gate/card/refusal-panel';
import { ManualCodeField } from '@/components/gate/manual-code-field';
import { NfcReadSheet } from '@/components/gate/nfc/nfc-read-sheet';
import { QrScanner } from '@/components/gate/qr-scanner';
import { ScannerLayout } from '@/components/gate/scanner-layout';
import { Button } from '@/components/ui/button';
import type { Scan } from '@/domain/gate/scan-card';
import { useNfcAvailability } from '@/hooks/gate/use-nfc-availability';
import { useScanner } from '@/hooks/gate/use-scanner';

interface CheckpointScannerProps {
  title: string;
  hint: string;
  /** A row with the running count. */
  summary: ReactNode;
  renderCard(scan: Scan, onClose: () => void): ReactNode;
}

/** The gate's scanner with another result card, for the door of an event or a bus. */
export function CheckpointScanner({ title, hint, summary, renderCard }: CheckpointScannerProps): ReactNode {
  const { t } = useTranslation();
  const { state, presentProof, resetScanner } = useScanner();
  const hasNfc = useNfcAvailability() !== 'unsupported';
  const [isReadingTag, setIsReadingTag] = useState(false);

  function presentTag(tagId: string): void {
    setIsReadingTag(false);
    void presentProof({ method: 'nfc', tagId });
  }

  return (
    <ScannerLayout
      scanner={
        <QrScanner
          title={title}
          hint={state.status === 'resolving' ? t('gate.hints.resolving') : hint}
          isPaused={isReadingTag || state.status !== 'idle'}
          onCode={(qrToken) => presentProof({ method: 'qr', qrToken })}
        />
      }
    >
      {summary}
      <ManualCodeField onCode={(code) => presentProof({ method: 'manual', code })} />
      {hasNfc && <Button variant="secondary" icon="radio-outline" label={t('gate.nfc.readTag')} onPress={() => setIsReadingTag(true)} />}
      {isReadingTag && <NfcReadSheet onTag={presentTag} onClose={() => setIsReadingTag(false)} />}
      {state.status === 'refused' && <RefusalPanel refusal={state.refusal} onClose={resetScanner} />}
      {state.status === 'identified' && renderCard(state.scan, resetScanner)}
    </ScannerLayout>
  );
}
