import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services-context';
import { type AdultRef, createAdultAction } from '@/domain/visits/on-campus';
import { type GateActionState, useGateAction } from '@/hooks/gate/use-gate-action';

interface AdultAction {
  state: GateActionState;
  isPending: boolean;
  /** Resolves true when the action is accepted. */
  registerAdult(type: 'entry' | 'exit'): Promise<boolean>;
}

export function useAdultAction(adult: AdultRef, name: string): AdultAction {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { state, pendingType, submitAction } = useGateAction();
  return {
    state,
    isPending: pendingType !== null,
    registerAdult: (type) =>
      submitAction(createAdultAction(type, adult, clock.getTime()), t(`gate.accepted.${type}`, { names: name })),
  };
}
