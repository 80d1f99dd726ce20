import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '@/utils/emitter';

/** The open overlays, topmost last. Screen readers must reach only the topmost. */
export const overlayStore = createStore<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

export function registerOverlay(overlayId: string): Unsubscribe {
  overlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () => overlayStore.setState(({ overlayIds }) => ({ overlayIds: overlayIds.filter((id) => id !== overlayId) }));
}
