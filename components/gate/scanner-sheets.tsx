import type { ReactNode } from 'react';
import type { Scanner } from '@/hooks/gate/use-scanner';
import { FindByNameSheet } from './find-by-name-sheet';
import { ManualCodeField } from './manual-code-field';
import { NfcReadSheet } from './nfc/nfc-read-sheet';

/** Renders the sheet that `scanner.openSheet` opened. */
export function ScannerSheets({ scanner }: { scanner: Scanner }): ReactNode {
  const { state, presentProof, presentSubject, resetScanner } = scanner;
  if (state.status !== 'sheetOpen') return null;
  if (state.sheet === 'findByName') return <FindByNameSheet onConfirm={presentSubject} onClose={resetScanner} />;
  return (
    <NfcReadSheet
      fallback={<ManualCodeField onCode={(code) => presentProof({ method: 'manual', code })} />}
      onTag={(tagId) => presentProof({ method: 'nfc', tagId })}
      onClose={resetScanner}
    />
  );
}
