import { SECOND_MS } from '@/domain/time/duration';
import type { ConnectionStore } from '@/stores/connection-store';
import type { Unsubscribe } from '@/utils/emitter';
import { reportError } from '@/utils/report-error';
import type { DirectoryStore } from './directory-store';

const CHECK_INTERVAL_MS = SECOND_MS;
const INITIAL_TIMEOUT_MS = 10 * SECOND_MS;
const BACKOFF_FACTOR = 4;

/** Reconnects when the directory stays cached while online. The timeout grows, so that a slow download can finish. */
export function startStallRecovery(
  directory: DirectoryStore,
  connection: Pick<ConnectionStore, 'getState' | 'reconnect'>,
): Unsubscribe {
  let stalledMs = 0;
  let timeoutMs = INITIAL_TIMEOUT_MS;
  const timer = setInterval(() => {
    const { state } = directory.getState();
    if (state === 'live') timeoutMs = INITIAL_TIMEOUT_MS;
    stalledMs = state === 'cached' && connection.getState().isOnline ? stalledMs + CHECK_INTERVAL_MS : 0;
    if (stalledMs < timeoutMs) return;

    stalledMs = 0;
    timeoutMs *= BACKOFF_FACTOR;
    connection.reconnect().catch(reportError);
  }, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
