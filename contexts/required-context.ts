import { type Context, createContext, useContext } from 'react';

/** Returns a context, and a hook that throws outside its provider. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);

  function useRequiredValue(): T {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} has no value at this position in the component tree`);
    return value;
  }

  return [context, useRequiredValue];
}
