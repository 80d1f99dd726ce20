import type { Unsubscribe } from '@/utils/emitter';

let openFormCount = 0;

/** Counts a form as open until the returned function is called. */
export function registerOpenForm(): Unsubscribe {
  openFormCount += 1;
  return () => {
    openFormCount -= 1;
  };
}

export function hasOpenForm(): boolean {
  return openFormCount > 0;
}
