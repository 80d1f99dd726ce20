import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanResult } from '@/components/gate/card/scan-result';
import { ManualCodeField } from '@/components/gate/manual-code-field';
import { QrScanner } from '@/components/gate/qr-scanner';
import { ScannerLayout } from '@/components/gate/scanner-layout';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { useScanner } from '@/hooks/gate/use-scanner';

export default function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const { state, presentProof, resetScanner } = useScanner();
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
      <ScanResult state={state} onClose={resetScanner} />
    </ScannerLayout>
  );
}
