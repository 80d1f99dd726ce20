import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/services-context';
import { SECOND_MS } from '@/domain/time/duration';

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** Returns the server-corrected time, rounded down to `resolutionMs`, and renders again when that value changes. */
export function useNow(resolutionMs: number): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => Math.floor(clock.getTime() / resolutionMs) * resolutionMs);
}
