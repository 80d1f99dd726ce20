import { useEffect, useRef } from 'react';

/** Returns `callback`, disabled once the component unmounts. A slow save must not navigate from another screen. */
export function useMountedCallback<Args extends unknown[]>(callback: (...args: Args) => void): (...args: Args) => void {
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (...args) => {
    if (isMounted.current) callback(...args);
  };
}
