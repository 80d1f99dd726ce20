import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import type { GateActionState } from '@/hooks/gate/use-gate-action';
import { useRefusalText } from '@/hooks/ui/use-refusal-text';

export function GateActionNotice({ state }: { state: GateActionState }): ReactNode {
  const { t } = useTranslation();
  const getRefusalText = useRefusalText();

  if (state.status === 'unconfirmed')
    return <Notice tone="warning" icon="time-outline" message={t('gate.unconfirmed')} />;
  if (state.status !== 'refused') return null;
  if (state.refusal.reason !== 'alreadyRegistered') return <RefusalNotice refusal={state.refusal} />;
  return <Notice tone="warning" message={t('gate.alreadyRegistered', { details: getRefusalText(state.refusal) })} />;
}
