import { range, sum } from '../lists';

import { linesMet, type LinesMet } from './crossings';
import { legsOf, type Leg } from './legs';
import type { Dot, Song } from './show';
import type { Point } from './surface';
import {
  outlineOf,
  positionAt,
  spotAt,
  type PathType,
  type Waypoint,
} from './track';
import { turnsOf } from './turns';
import { trackOf } from './unpacking';

/** Everything that a drill book says of one performer's way into one set. */
export type Move = LinesMet & {
  /** 0 for an opening set, which has only its dot. */
  counts: number;
  dot: Point;
  /** The spot on each count, from the step-off at 0. */
  spots: Point[];
  shape: PathType | 'hold';
  legs: Leg[];
  distanceSteps: number;
  /** The largest step of any leg, which is the smallest number. Null for a hold. */
  stepSize: number | null;
  largeStep: boolean;
  turns: number[];
  midway: Waypoint | null;
  /** Halfway through the marching, where only part of the set moves and that is not the midway. */
  marchingMidway: Waypoint | null;
};

export const isLargeStep = (stepSize: number | null): boolean =>
  stepSize !== null && stepSize < 4;

function halfwayCount(marched: Leg[]): number {
  let left = sum(marched.map(leg => leg.counts)) / 2;
  for (const leg of marched) {
    if (left <= leg.counts) {
      return leg.startCount + left;
    }
    left -= leg.counts;
  }
  return 0;
}

export function moveOf(
  song: Pick<Song, 'sets' | 'surface'>,
  performer: Dot,
  setIndex: number,
): Move {
  const track = trackOf(performer, song.sets);
  const { counts } = song.sets[setIndex];
  const at = (count: number) => ({ count, ...spotAt(track, setIndex, count) });
  const spots = range(0, counts).map(count => spotAt(track, setIndex, count));
  const outline = outlineOf(track, setIndex);
  const { control, pathType } = positionAt(track, setIndex);
  const legs = legsOf(
    spots,
    (from, to) =>
      control
        ? [
            spots[from],
            ...outline.filter(({ count }) => count > from && count < to),
            spots[to],
          ]
        : spots.slice(from, to + 1),
    song.surface.yardsPerStep,
  );

  const marched = legs.filter(leg => leg.stepSize !== null);
  const moves = marched.length > 0;
  const stepSize = Math.min(...legs.map(leg => leg.stepSize ?? Infinity));
  const halfway = halfwayCount(marched);
  return {
    ...linesMet(song.surface, moves ? outline : []),
    counts,
    dot: spots[counts],
    spots,
    shape: moves ? pathType : 'hold',
    legs,
    distanceSteps: sum(legs.map(leg => leg.distanceSteps)),
    stepSize: moves ? stepSize : null,
    largeStep: isLargeStep(stepSize),
    turns: turnsOf(spots),
    midway: moves ? at(counts / 2) : null,
    marchingMidway: moves && halfway !== counts / 2 ? at(halfway) : null,
  };
}
