import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGateStore } from '@/contexts/stores-context';
import type { Refusal } from '@/domain/commands/result';
import type { GateAction, GateActionType } from '@/domain/gate/operation';
import { overlayStore } from '@/stores/overlay-store';
import { showToast } from '@/stores/toast-store';
import { playHaptic } from '@/utils/haptics';
import { useRefusalToast } from './use-refusal-toast';

export type GateActionState =
  | { status: 'idle' }
  | { status: 'pending' | 'unconfirmed'; actionType: GateActionType }
  | { status: 'refused'; refusal: Refusal };

export interface GateActionControl {
  state: GateActionState;
  /** The action that is waiting for its outcome. */
  pendingType: GateActionType | null;
  /**
   * Shows `successMessage` when the action is accepted. Resolves true only if the component is then still mounted,
   * so that a late answer cannot close the next person's card.
   */
  submitAction(action: GateAction, successMessage: string): Promise<boolean>;
}

/** With `isInListRow`, each problem is also a toast, because the row can leave the screen before staff read it. */
export function useGateAction({ isInListRow = false } = {}): GateActionControl {
  const { t } = useTranslation();
  const gateStore = useGateStore();
  const showRefusalToast = useRefusalToast();
  const [state, setState] = useState<GateActionState>({ status: 'idle' });
  const isSubmitting = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function submitAction(action: GateAction, successMessage: string): Promise<boolean> {
    if (isSubmitting.current) return false;
    isSubmitting.current = true;
    setState({ status: 'pending', actionType: action.type });

    const initialOverlayIds = overlayStore.getState().overlayIds;
    const firstOutcome = await gateStore.submitAction(action);
    if (firstOutcome.status === 'unconfirmed') {
      setState({ status: 'unconfirmed', actionType: action.type });
      if (isInListRow || !isMounted.current) showToast(t('gate.unconfirmed'), 'warning');
    }
    const outcome = firstOutcome.status === 'unconfirmed' ? await firstOutcome.finalOutcome : firstOutcome;
    isSubmitting.current = false;

    if (outcome.status === 'refused') {
      // Staff who closed the card before the answer must still learn of the refusal.
      if (isInListRow || !isMounted.current) showRefusalToast(action, outcome.refusal);
      else playHaptic('danger');
      setState(outcome);
      return false;
    }
    // A late green toast must not cover the next person's verdict.
    const isOtherOverlayOpen =
      !isMounted.current && overlayStore.getState().overlayIds.some((id) => !initialOverlayIds.includes(id));
    if (!isOtherOverlayOpen) {
      showToast(outcome.status === 'acceptedOffline' ? t('gate.toSync', { message: successMessage }) : successMessage);
    }
    setState({ status: 'idle' });
    return isMounted.current;
  }

  return { state, pendingType: 'actionType' in state ? state.actionType : null, submitAction };
}
