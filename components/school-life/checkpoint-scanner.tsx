import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RefusalPanel } from '@/components/gate/card/refusal-panel';
import { FindByNameSheet } from '@/components/gate/find-by-name-sheet';
import { ManualCodeField } from '@/components/gate/manual-code-field';
import { NfcReadSheet } from '@/components/gate/nfc/nfc-read-sheet';
import { QrScanner } from '@/components/gate/qr-scanner';
import { ScannerLayout } from '@/components/gate/scanner-layout';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import type { Scan } from '@/domain/gate/scan-card';
import { useAssistedScanner } from '@/hooks/gate/use-assisted-scanner';
import { useNfcAvailability } from '@/hooks/gate/use-nfc-availability';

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
  const { state, resetScanner, openSheet, setOpenSheet, closeSheet, handleProof, handleSubject } = useAssistedScanner();
  const hasNfc = useNfcAvailability() !== 'unsupported';

  const manualCodeField = <ManualCodeField onCode={(code) => handleProof({ method: 'manual', code })} />;

  return (
    <ScannerLayout
      scanner={
        <QrScanner
          title={title}
          hint={state.status === 'resolving' ? t('gate.hints.resolving') : hint}
          isPaused={openSheet !== null || state.status !== 'idle'}
          onCode={(qrToken) => handleProof({ method: 'qr', qrToken })}
        />
      }
    >
      <View style={[layout.row, styles.controls]}>
        <View style={layout.fill}>{summary}</View>
        {hasNfc && (
          <IconButton icon="radio-outline" label={t('gate.nfc.readTag')} onPress={() => setOpenSheet('nfc')} />
        )}
      </View>
      <View style={[layout.row, styles.controls]}>
        <View style={layout.fill}>{manualCodeField}</View>
        <IconButton icon="search" label={t('gate.findByName.title')} onPress={() => setOpenSheet('findByName')} />
      </View>
      {openSheet === 'nfc' && (
        <NfcReadSheet
          fallback={manualCodeField}
          onTag={(tagId) => handleProof({ method: 'nfc', tagId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'findByName' && <FindByNameSheet onConfirm={handleSubject} onClose={closeSheet} />}
      {state.status === 'refused' && (
        <RefusalPanel refusal={state.refusal} instruction={refusalInstruction} onClose={resetScanner} />
      )}
      {state.status === 'identified' && renderCard(state.scan, resetScanner)}
    </ScannerLayout>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.tight } });
