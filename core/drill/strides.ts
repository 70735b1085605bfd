import { runsOf, sum } from '../lists';

import { distance } from './geometry';
import type { Point } from './surface';

export const STILL_STEPS = 0.005;
/** How far the export's rounding may put a stride off. It must not tip a figure that sits on a threshold. */
export const STRIDE_SLACK_STEPS = 0.003;
/** The most that the design program moves somebody in snapping them to its grid. */
const SNAP_STEPS = 0.18;

/** The travel on each count, from count 1, given the spot on each count from 0. */
export const stridesOf = (spots: readonly Point[]): number[] =>
  spots.slice(1).map((spot, index) => distance(spots[index], spot));

export const isSnap = (strides: readonly number[], index: number): boolean =>
  index > 0 &&
  strides[index] < SNAP_STEPS &&
  strides[index] < strides[index - 1] / 4;

/** Whether each stride is a step that somebody takes, as against standing or a snap to the grid. */
export function movingCounts(strides: readonly number[]): boolean[] {
  const moving = strides.map(stride => stride >= STILL_STEPS);
  for (const { value, start, end } of runsOf(moving)) {
    if (value && sum(strides.slice(start, end)) < SNAP_STEPS) {
      moving.fill(false, start, end);
    } else if (value && end < strides.length && isSnap(strides, end - 1)) {
      moving[end - 1] = false;
    }
  }
  return moving;
}
