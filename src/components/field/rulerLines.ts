import { landmarksOf, type Landmark } from '@core/drill/coordinates';
import type { SurfaceLine } from '@core/drill/surface';

import { OVERSCAN } from './lens';

/** `beyond` is -1 or 1 for a line that is out of view, before or after it. */
export type RulerLine = { line: Landmark; beyond: -1 | 0 | 1 };

/**
 * The lines to name along one edge of the view, thinned evenly out from the one
 * nearest `anchorSteps`. With none in view, the nearest stands in for them.
 */
export function rulerLines(
  lines: SurfaceLine[],
  dpOf: (steps: number) => number,
  {
    lengthDp,
    leastGapDp,
    anchorSteps,
  }: { lengthDp: number; leastGapDp: number; anchorSteps: number },
): RulerLine[] {
  const landmarks = landmarksOf(lines);
  const places = landmarks.map(line => dpOf(line.atSteps));
  const nearestTo = (dp: number) =>
    places.reduce(
      (best, place, index) =>
        Math.abs(place - dp) < Math.abs(places[best] - dp) ? index : best,
      0,
    );

  const middle = nearestTo(lengthDp / 2);
  if (places[middle] < 0 || places[middle] > lengthDp) {
    return [{ line: landmarks[middle], beyond: places[middle] < 0 ? -1 : 1 }];
  }

  const anchor = nearestTo(dpOf(anchorSteps));
  const kept = [anchor];
  for (const step of [-1, 1]) {
    for (
      let index = anchor + step, last = anchor;
      index in places;
      index += step
    ) {
      if (Math.abs(places[index] - places[last]) >= leastGapDp) {
        kept.push((last = index));
      }
    }
  }
  return kept
    .filter(index => Math.abs(places[index] / lengthDp - 0.5) <= 0.5 + OVERSCAN)
    .sort((a, b) => a - b)
    .map(index => ({ line: landmarks[index], beyond: 0 }));
}
