import { useEffect, useState } from 'react';

/** Longer than a double tap, and than the time that a person needs to stop a tap after the screen changes. */
export const INPUT_DELAY_MS = 700;

/** True for `INPUT_DELAY_MS` after `contentKey` changes, so that a tap meant for the previous content has no effect. */
export function useIsInputDelayed(contentKey: string, { isDelayedOnMount = true } = {}): boolean {
  const [enabledKey, setEnabledKey] = useState(isDelayedOnMount ? null : contentKey);

  useEffect(() => {
    if (enabledKey === contentKey) return;
    const timer = setTimeout(() => setEnabledKey(contentKey), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [contentKey, enabledKey]);

  return enabledKey !== contentKey;
}
