import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that lasts and always calls the latest, so that a gesture or worklet which holds it is set up only once. */
export function useSteady<Args extends unknown[]>(
  callback: ((...args: Args) => void) | undefined,
) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current?.(...args), []);
}
