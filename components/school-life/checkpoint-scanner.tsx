import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RefusalPanel } from '@/components/gate/card/refusal-panel';
import { ManualCodeField } from '@/components/gate/manual-code-field';
import { QrScanner } from '@/components/gate/qr-scanner';
import { ScannerLayout } from '@/components/gate/scanner-layout';
import { ScannerSheets } from '@/components/gate/scanner-sheets';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import type { Scan } from '@/domain/gate/scan-card';
import { useNfcAvailability } from '@/hooks/gate/use-nfc-availability';
import { useScanner } from '@/hooks/gate/use-scanner';

interface CheckpointScannerProps {
  title: string;
  hint: string;
  /** What staff do when a code is refused. */
  refusalInstruction: string;
  /** A row with the running count. */
  summary: ReactNode;
  renderCard(scan: Scan, onClose: () => void): ReactNode;
}

/** The gate's scanner with another result card, for the door of an event or a bus. */
export function CheckpointScanner({
  title,
  hint,
  refusalInstruction,
  summary,
  renderCard,
}: CheckpointScannerProps): ReactNode {
  const { t } = useTranslation();
  const scanner = useScanner();
  const { state, presentProof, openSheet, resetScanner } = scanner;
  const hasNfc = useNfcAvailability() !== 'unsupported';

  return (
    <ScannerLayout
      scanner={
        <QrScanner
          title={title}
          hint={state.status === 'resolving' ? t('gate.hints.resolving') : hint}
          isPaused={state.status !== 'idle'}
          onCode={(qrToken) => presentProof({ method: 'qr', qrToken })}
        />
      }
    >
      <View style={[layout.row, styles.controls]}>
        <View style={layout.fill}>{summary}</View>
        {hasNfc && <IconButton icon="radio-outline" label={t('gate.nfc.readTag')} onPress={() => openSheet('nfc')} />}
      </View>
      <View style={[layout.row, styles.controls]}>
        <View style={layout.fill}>
          <ManualCodeField onCode={(code) => presentProof({ method: 'manual', code })} />
        </View>
        <IconButton icon="search" label={t('gate.findByName.title')} onPress={() => openSheet('findByName')} />
      </View>
      <ScannerSheets scanner={scanner} />
      {state.status === 'refused' && (
        <RefusalPanel refusal={state.refusal} instruction={refusalInstruction} onClose={resetScanner} />
      )}
      {state.status === 'identified' && renderCard(state.scan, resetScanner)}
    </ScannerLayout>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.tight } });
