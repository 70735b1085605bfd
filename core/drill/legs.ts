import { runsOf, sum } from '../lists';

import { movingCounts, STRIDE_SLACK_STEPS, stridesOf } from './strides';
import type { Point } from './surface';

/** A stretch of a set that is held, or marched at one pace. */
export type Leg = {
  /** The count before its first. */
  startCount: number;
  counts: number;
  distanceSteps: number;
  /** Counts per five yards, to a tenth: 8 for "8 to 5". Null for a hold. */
  stepSize: number | null;
};

const STEADY_WITHIN = 0.05;
const NEW_PACE_BEYOND = 0.2;

/** Where each pace begins in a moving run of strides. */
function paceStarts(strides: number[], start: number, end: number): number[] {
  const differ = (from: number, to: number, share: number) =>
    Math.abs(strides[to] - strides[from]) >
    strides[from] * share + STRIDE_SLACK_STEPS;
  const steady = (at: number) =>
    at + 1 < end && !differ(at, at + 1, STEADY_WITHIN);

  const starts = [start];
  for (let at = start + 2; at < end; at++) {
    const stretchEnds = steady(at - 2) && !steady(at - 1);
    const next = steady(at) ? at : at + 1;
    if (stretchEnds && steady(next) && differ(at - 1, next, NEW_PACE_BEYOND)) {
      starts.push(at);
    }
  }
  return starts;
}

/**
 * Splits a move into legs. `spots` holds each count from 0, and `pathBetween`
 * gives the true path over some of them, which on a curve is longer than the strides.
 */
export function legsOf(
  spots: Point[],
  pathBetween: (fromCount: number, toCount: number) => Point[],
  yardsPerStep: Point,
): Leg[] {
  const strides = stridesOf(spots);

  const marchedLeg = (start: number, end: number): Leg => {
    const path = pathBetween(start, end);
    const inYards = path.map(({ x, y }) => ({
      x: x * yardsPerStep.x,
      y: y * yardsPerStep.y,
    }));
    const perFiveYards = (5 * (end - start)) / sum(stridesOf(inYards));
    return {
      startCount: start,
      counts: end - start,
      distanceSteps: sum(stridesOf(path)),
      stepSize: Math.round(perFiveYards * 10 + 1e-6) / 10,
    };
  };

  return runsOf(movingCounts(strides)).flatMap(({ value, start, end }) =>
    value
      ? paceStarts(strides, start, end).map((from, index, starts) =>
          marchedLeg(from, starts[index + 1] ?? end),
        )
      : {
          startCount: start,
          counts: end - start,
          distanceSteps: 0,
          stepSize: null,
        },
  );
}
