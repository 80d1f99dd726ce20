import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanResult } from '@/components/gate/card/scan-result';
import { ManualCodeField } from '@/components/gate/manual-code-field';
import { QrScanner } from '@/components/gate/qr-scanner';
import { ScannerLayout } from '@/components/gate/scanner-layout';
import { ScannerSheets } from '@/components/gate/scanner-sheets';
import { Tile, TileGrid } from '@/components/ui/tile';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { useNfcAvailability } from '@/hooks/gate/use-nfc-availability';
import { useScanner } from '@/hooks/gate/use-scanner';

/** Keeps the tiles on one row, so that they leave room for the camera. */
const MIN_TILE_WIDTH = 56;

export default function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const scanner = useScanner();
  const { state, presentProof, openSheet, resetScanner } = scanner;
  const hasNfc = useNfcAvailability() !== 'unsupported';
  const isDirectoryLoading = useDirectoryStatus().status === 'loading';
  const readyHint = state.status === 'resolving' ? t('gate.hints.resolving') : t('gate.hints.ready');

  return (
    <ScannerLayout
      scanner={
        <QrScanner
          isTab
          title={t('home.tabs.scan')}
          hint={isDirectoryLoading ? t('gate.hints.loading') : readyHint}
          isPaused={isDirectoryLoading || state.status !== 'idle'}
          onCode={(qrToken) => presentProof({ method: 'qr', qrToken })}
        />
      }
    >
      <ManualCodeField onCode={(code) => presentProof({ method: 'manual', code })} />
      <TileGrid minTileWidth={MIN_TILE_WIDTH}>
        {hasNfc && <Tile icon="radio-outline" label={t('gate.nfc.readTag')} onPress={() => openSheet('nfc')} />}
        <Tile icon="search" label={t('gate.findByName.title')} onPress={() => openSheet('findByName')} />
        <Tile icon="person-add-outline" label={t('gate.verdicts.visitor')} onPress={() => router.push('/visits/new')} />
      </TileGrid>
      <ScannerSheets scanner={scanner} />
      <ScanResult state={state} onFindByName={() => openSheet('findByName')} onClose={resetScanner} />
    </ScannerLayout>
  );
}
