const OUT_OF_VIEW_MS = 2000;

/** Returns a predicate that passes a scanned text once, and again only after it has been out of view. */
export function createRepeatFilter(getTime: () => number): (text: string, isPaused: boolean) => boolean {
  let lastPassed: { text: string; seenAt: number } | null = null;
  return (text, isPaused) => {
    const seenAt = getTime();
    const isRepeat = lastPassed?.text === text && seenAt - lastPassed.seenAt < OUT_OF_VIEW_MS;
    if (isRepeat || !isPaused) lastPassed = { text, seenAt };
    return !isRepeat && !isPaused;
  };
}
