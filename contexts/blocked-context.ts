import { createContext, useContext } from 'react';

export const BlockedContext = createContext(false);

/** Whether the lock, "Update required" or "No connection" covers the screens, which stay mounted below it. */
export function useIsBlocked(): boolean {
  return useContext(BlockedContext);
}
