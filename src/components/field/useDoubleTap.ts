import { useEffect, useRef } from 'react';

import { distance } from '@core/drill/geometry';
import type { Point } from '@core/drill/surface';

import type { Lens } from './lens';

const SECOND_TAP = { withinMs: 280, withinDp: 32 };

/** Sorts taps into single and double. A second recognizer would do that too, but at a cost on every frame of a pinch. */
export function useDoubleTap(
  onSingle: (at: Point, lens: Lens) => void,
  onDouble: () => void,
) {
  const first = useRef<{ at: Point; timer: ReturnType<typeof setTimeout> }>(
    null,
  );
  useEffect(() => () => clearTimeout(first.current?.timer), []);

  return (at: Point, lens: Lens) => {
    const before = first.current;
    clearTimeout(before?.timer);
    first.current = null;
    if (before && distance(before.at, at) < SECOND_TAP.withinDp) {
      onDouble();
      return;
    }
    const timer = setTimeout(() => {
      first.current = null;
      onSingle(at, lens);
    }, SECOND_TAP.withinMs);
    first.current = { at, timer };
  };
}
