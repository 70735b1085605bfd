/** The simplest form that stays within 0.005 step of the file on every count. */
import { squaredGapToSegment } from '../drill/geometry';
import type { Point } from '../drill/surface';

import type { SetPaths } from './SetPaths';

/** Leaves room for rounding to the stored ten-thousandth. */
const TOLERANCE_STEPS = 0.0049;
const SQUARED_TOLERANCE = TOLERANCE_STEPS * TOLERANCE_STEPS;
const AXIS_TOLERANCE = TOLERANCE_STEPS / Math.SQRT2;

const STRAIGHT_WITHIN_STEPS = 0.2;
const STRAIGHT_EXTRA_STEPS = 0.25;

/** Whether the path is the even line between its ends, pulled aside as a Bézier by (pullX, pullY). */
function fits(
  { spots, counts }: SetPaths,
  path: number,
  pullX: number,
  pullY: number,
): boolean {
  const x = spots[path];
  const y = spots[path + 1];
  const dx = spots[path + counts * 2] - x;
  const dy = spots[path + counts * 2 + 1] - y;
  const perCount = 1 / counts;
  for (let count = 1; count < counts; count++) {
    const t = count * perCount;
    const pull = 2 * t * (1 - t);
    const offX = x + dx * t + pullX * pull - spots[path + count * 2];
    const offY = y + dy * t + pullY * pull - spots[path + count * 2 + 1];
    if (offX * offX + offY * offY > SQUARED_TOLERANCE) {
      return false;
    }
  }
  return true;
}

export const isEvenLine = (paths: SetPaths, path: number): boolean =>
  fits(paths, path, 0, 0);

/**
 * The control point, by least squares, if the path is a quadratic Bézier. Any
 * two counts fit one, which would bend a hold or a corner, so it takes three.
 */
export function bezierControl(paths: SetPaths, path: number): Point | null {
  const { spots, counts } = paths;
  if (counts < 3) {
    return null;
  }
  const x = spots[path];
  const y = spots[path + 1];
  const dx = spots[path + counts * 2] - x;
  const dy = spots[path + counts * 2 + 1] - y;
  const perCount = 1 / counts;
  let pullX = 0;
  let pullY = 0;
  let weight = 0;
  for (let count = 1; count < counts; count++) {
    const t = count * perCount;
    const pull = 2 * t * (1 - t);
    pullX += pull * (spots[path + count * 2] - x - dx * t);
    pullY += pull * (spots[path + count * 2 + 1] - y - dy * t);
    weight += pull * pull;
  }
  pullX /= weight;
  pullY /= weight;
  return fits(paths, path, pullX, pullY)
    ? { x: x + dx / 2 + pullX, y: y + dy / 2 + pullY }
    : null;
}

/**
 * Puts the counts that need a waypoint into `found`, and gives how many. Each
 * stretch runs on while some one pace still passes every spot so far.
 */
export function findWaypoints(
  { spots, counts }: SetPaths,
  path: number,
  found: Int32Array,
): number {
  let total = 0;
  let anchor = 0;
  let leastX = -Infinity;
  let mostX = Infinity;
  let leastY = -Infinity;
  let mostY = Infinity;
  for (let count = 1; count <= counts; count++) {
    const at = path + count * 2;
    const perCount = 1 / (count - anchor);
    const paceX = (spots[at] - spots[path + anchor * 2]) * perCount;
    const paceY = (spots[at + 1] - spots[path + anchor * 2 + 1]) * perCount;
    if (paceX < leastX || paceX > mostX || paceY < leastY || paceY > mostY) {
      anchor = count - 1;
      found[total++] = anchor;
      leastX = spots[at] - spots[at - 2] - AXIS_TOLERANCE;
      leastY = spots[at + 1] - spots[at - 1] - AXIS_TOLERANCE;
      mostX = leastX + 2 * AXIS_TOLERANCE;
      mostY = leastY + 2 * AXIS_TOLERANCE;
    } else {
      const slack = AXIS_TOLERANCE * perCount;
      leastX = Math.max(leastX, paceX - slack);
      leastY = Math.max(leastY, paceY - slack);
      mostX = Math.min(mostX, paceX + slack);
      mostY = Math.min(mostY, paceY + slack);
    }
  }
  return total;
}

/** Whether a marcher would call the path straight, whatever its pace. */
export function looksStraight(
  { spots, counts }: SetPaths,
  path: number,
): boolean {
  const last = path + counts * 2;
  const x = spots[path];
  const y = spots[path + 1];
  const dx = spots[last] - x;
  const dy = spots[last + 1] - y;
  let length = 0;
  for (let at = path + 2; at <= last; at += 2) {
    const gap = squaredGapToSegment(spots[at] - x, spots[at + 1] - y, dx, dy);
    if (gap > STRAIGHT_WITHIN_STEPS * STRAIGHT_WITHIN_STEPS) {
      return false;
    }
    const strideX = spots[at] - spots[at - 2];
    const strideY = spots[at + 1] - spots[at - 1];
    length += Math.sqrt(strideX * strideX + strideY * strideY);
  }
  return length - Math.sqrt(dx * dx + dy * dy) < STRAIGHT_EXTRA_STEPS;
}
