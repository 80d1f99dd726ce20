import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import type { ScannerState } from '@/hooks/gate/use-scanner';
import { RefusalPanel } from './refusal-panel';
import { ScanCard } from './scan-card';

interface ScanResultProps {
  state: ScannerState;
  /** Offered when the proof identified no one. */
  onFindByName?(): void;
  onClose(): void;
}

export function ScanResult({ state, onFindByName, onClose }: ScanResultProps): ReactNode {
  const { t } = useTranslation();
  if (state.status === 'identified') return <ScanCard scan={state.scan} onClose={onClose} />;
  if (state.status !== 'refused') return null;

  const findByNameButton = onFindByName && (
    <Button variant="secondary" icon="search" label={t('gate.findByName.title')} onPress={onFindByName} />
  );
  return <RefusalPanel refusal={state.refusal} alternativeAction={findByNameButton} onClose={onClose} />;
}
