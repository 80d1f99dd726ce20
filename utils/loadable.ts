export type Loadable<T> =
  | { status: 'loading' }
  | { status: 'offline' | 'error'; retry(): void }
  | { status: 'ready'; data: T; isFromCache: boolean };

export function createReadyLoadable<T>(data: T): Loadable<T> {
  return { status: 'ready', data, isFromCache: false };
}

export function mapLoadable<T, U>(loadable: Loadable<T>, transform: (data: T) => U): Loadable<U> {
  return loadable.status === 'ready' ? { ...loadable, data: transform(loadable.data) } : loadable;
}

export function getLoadedData<T>(loadable: Loadable<T>): T | null {
  return loadable.status === 'ready' ? loadable.data : null;
}

/** Ready when every input is ready. Otherwise has the most severe status among them. */
export function combineLoadables<T extends unknown[]>(
  ...loadables: { [Index in keyof T]: Loadable<T[Index]> }
): Loadable<T>;
export function combineLoadables(...loadables: Loadable<unknown>[]): Loadable<unknown[]> {
  const failures = loadables.filter((loadable) => 'retry' in loadable);
  if (failures.length > 0) {
    const status = failures.some((failure) => failure.status === 'error') ? 'error' : 'offline';
    return { status, retry: () => failures.forEach((failure) => failure.retry()) };
  }
  if (!loadables.every((loadable) => loadable.status === 'ready')) return { status: 'loading' };
  return {
    status: 'ready',
    data: loadables.map(({ data }) => data),
    isFromCache: loadables.some(({ isFromCache }) => isFromCache),
  };
}
