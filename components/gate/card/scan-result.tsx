import type { ReactNode } from 'react';
import type { ScannerState } from '@/hooks/gate/use-scanner';
import { RefusalPanel } from './refusal-panel';
import { ScanCard } from './scan-card';

export function ScanResult({ state, onClose }: { state: ScannerState; onClose(): void }): ReactNode {
  if (state.status === 'refused') return <RefusalPanel refusal={state.refusal} onClose={onClose} />;
  return state.status === 'identified' && <ScanCard scan={state.scan} onClose={onClose} />;
}
