import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanResult } from '@/components/gate/card/scan-result';
import { FindByNameSheet } from '@/components/gate/find-by-name-sheet';
import { ManualCodeField } from '@/components/gate/manual-code-field';
import { NfcReadSheet } from '@/components/gate/nfc/nfc-read-sheet';
import { QrScanner } from '@/components/gate/qr-scanner';
import { ScannerLayout } from '@/components/gate/scanner-layout';
import { Tile, TileGrid } from '@/components/ui/tile';
import type { Proof } from '@/domain/gate/operation';
import type { Subject } from '@/domain/gate/subject';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { useNfcAvailability } from '@/hooks/gate/use-nfc-availability';
import { useScanner } from '@/hooks/gate/use-scanner';

/** Keeps the tiles on one row, so that they leave room for the camera. */
const MIN_TILE_WIDTH = 56;

export default function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const { state, presentProof, presentSubject, resetScanner } = useScanner();
  const [openSheet, setOpenSheet] = useState<'nfc' | 'findByName' | null>(null);
  const hasNfc = useNfcAvailability() !== 'unsupported';
  const isDirectoryLoading = useDirectoryStatus().status === 'loading';
  const readyHint = state.status === 'resolving' ? t('gate.hints.resolving') : t('gate.hints.ready');
  const closeSheet = (): void => setOpenSheet(null);

  function handleProof(proof: Proof): void {
    closeSheet();
    void presentProof(proof);
  }

  function handleSubject(subject: Subject): void {
    closeSheet();
    presentSubject(subject);
  }

  function openNameSearch(): void {
    resetScanner();
    setOpenSheet('findByName');
  }

  const manualCodeField = <ManualCodeField onCode={(code) => handleProof({ method: 'manual', code })} />;
  return (
    <ScannerLayout
      scanner={
        <QrScanner
          isTab
          title={t('home.tabs.scan')}
          hint={isDirectoryLoading ? t('gate.hints.loading') : readyHint}
          isPaused={isDirectoryLoading || state.status !== 'idle' || openSheet !== null}
          onCode={(qrToken) => handleProof({ method: 'qr', qrToken })}
        />
      }
    >
      {manualCodeField}
      <TileGrid minTileWidth={MIN_TILE_WIDTH}>
        {hasNfc && <Tile icon="radio-outline" label={t('gate.nfc.readTag')} onPress={() => setOpenSheet('nfc')} />}
        <Tile icon="search" label={t('gate.findByName.title')} onPress={openNameSearch} />
        <Tile icon="person-add-outline" label={t('gate.verdicts.visitor')} onPress={() => router.push('/visits/new')} />
      </TileGrid>
      {openSheet === 'nfc' && (
        <NfcReadSheet
          fallback={manualCodeField}
          onTag={(tagId) => handleProof({ method: 'nfc', tagId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'findByName' && <FindByNameSheet onConfirm={handleSubject} onClose={closeSheet} />}
      <ScanResult state={state} onFindByName={openNameSearch} onClose={resetScanner} />
    </ScannerLayout>
  );
}
