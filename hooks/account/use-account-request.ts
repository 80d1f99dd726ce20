import { useRef, useState } from 'react';
import { useAppStores } from '@/contexts/stores-context';
import { createRefusal, type Refusal, type Result } from '@/domain/commands/result';
import { SECOND_MS } from '@/domain/time/duration';

const RETRY_OFFER_DELAY_MS = 15 * SECOND_MS;

interface RequestState {
  isPending: boolean;
  /** True when the pending request has taken `RETRY_OFFER_DELAY_MS`. */
  isSlow: boolean;
  refusal: Refusal | null;
}

export interface AccountRequest extends RequestState {
  sendRequest<T>(request: () => Promise<Result<T>>): Promise<Result<T>>;
}

/** The state of a request to Auth or to `redeemCode`, which is blocked while there is no connection. */
export function useAccountRequest(): AccountRequest {
  const { connection } = useAppStores();
  const [state, setState] = useState<RequestState>({ isPending: false, isSlow: false, refusal: null });
  const latestAttemptNumber = useRef(0);

  async function sendRequest<T>(request: () => Promise<Result<T>>): Promise<Result<T>> {
    // The keyboard's return key can submit while the button is disabled.
    if (state.isPending && !state.isSlow) return createRefusal('alreadyProcessed');

    const attemptNumber = ++latestAttemptNumber.current;
    const updateState = (next: RequestState): void => {
      if (attemptNumber === latestAttemptNumber.current) setState(next);
    };
    updateState({ isPending: true, isSlow: false, refusal: null });
    const timer = setTimeout(() => updateState({ isPending: true, isSlow: true, refusal: null }), RETRY_OFFER_DELAY_MS);

    if (!connection.getState().isOnline) await connection.reconnect();
    const result = connection.getState().isOnline ? await request() : createRefusal('offline');
    clearTimeout(timer);
    updateState({ isPending: false, isSlow: false, refusal: result.isAccepted ? null : result });
    return result;
  }

  return { ...state, sendRequest };
}
