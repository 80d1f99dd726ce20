import { useEffect, useState } from 'react';
import { INPUT_DELAY_MS } from './use-is-input-delayed';

/** Returns the keys of the items whose index changed, or that were inserted, in the last `INPUT_DELAY_MS`. */
export function useMovedKeys<T>(items: readonly T[], getKey: (item: T) => string): ReadonlySet<string> {
  const [previousItems, setPreviousItems] = useState(items);
  // One array per change. Each expires separately, so that changes to other rows do not extend a row's delay.
  const [recentMoves, setRecentMoves] = useState<string[][]>([]);
  const latestMove = recentMoves.at(-1);

  if (items !== previousItems) {
    const previousKeys = previousItems.map(getKey);
    const movedKeys = items.map(getKey).filter((key, index) => key !== previousKeys[index]);
    setPreviousItems(items);
    if (movedKeys.length > 0) setRecentMoves([...recentMoves, movedKeys]);
  }

  useEffect(() => {
    if (latestMove)
      setTimeout(() => setRecentMoves((moves) => moves.slice(moves.indexOf(latestMove) + 1)), INPUT_DELAY_MS);
  }, [latestMove]);

  return new Set(recentMoves.flat());
}
