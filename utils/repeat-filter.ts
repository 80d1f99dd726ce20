const OUT_OF_VIEW_MS = 2000;

/** Returns a predicate that passes a scanned text once, and again only after it has been out of view. */
export function createRepeatFilter(getTime: () => number): (text: string, isPaused: boolean) => boolean {
  // One entry per text, because the camera alternates between two codes that are both in view.
  const seenAtByText = new Map<string, number>();
  return (text, isPaused) => {
    const now = getTime();
    for (const [seenText, seenAt] of seenAtByText) if (now - seenAt >= OUT_OF_VIEW_MS) seenAtByText.delete(seenText);

    const isRepeat = seenAtByText.has(text);
    if (isRepeat || !isPaused) seenAtByText.set(text, now);
    return !isRepeat && !isPaused;
  };
}
