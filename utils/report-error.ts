/** Reports a failure of background work that has no screen to show it. */
export function reportError(error: unknown): void {
  console.error(error);
}
