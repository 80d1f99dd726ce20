function parseVersion(version: string): number[] {
  return version.split('.').map((part) => Number.parseInt(part, 10) || 0);
}

/** Compares each dotted part as a number, so 1.10 is later than 1.9. A missing part counts as 0. */
export function isVersionBelow(version: string, minimumVersion: string): boolean {
  const parts = parseVersion(version);
  const differences = parseVersion(minimumVersion).map((minimumPart, index) => (parts[index] ?? 0) - minimumPart);
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
