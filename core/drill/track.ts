import type { Point } from './surface';

export const PATH_TYPES = ['straight', 'curve', 'followLeader'] as const;
export type PathType = (typeof PATH_TYPES)[number];

export type Waypoint = Point & { count: number };

/**
 * A performer's dot in a set and the path into it: an even straight line, a
 * quadratic Bézier with `control`, or straight stretches between `waypoints`,
 * which lie strictly between the first and last count.
 */
export type Position = Point & {
  pathType: PathType;
  control?: Point;
  waypoints?: Waypoint[];
};

/**
 * One performer's positions through a song as plain numbers, which is all that
 * the UI thread needs in order to animate them.
 *
 * Entry `i` is where set `i`'s record starts and entry `i + 1` where it ends.
 * A record is the path type, the control point (NaN without one), and then
 * (count, x, y) for the start, each waypoint and the dot.
 */
export type Track = Float64Array;

export const RECORD_HEAD = 3;
export const KNOT_SIZE = 3;

/** The spot on any count of a set, whole or fractional. Every figure and drawing comes from here. */
export function spotAt(track: Track, setIndex: number, count: number): Point {
  'worklet';
  const record = track[setIndex];
  const last = track[setIndex + 1] - KNOT_SIZE;
  let from = record + RECORD_HEAD;
  if (count >= track[last]) {
    return { x: track[last + 1], y: track[last + 2] };
  }
  let to = last;
  while (to - from > KNOT_SIZE) {
    const middle = from + (((to - from) / KNOT_SIZE) >> 1) * KNOT_SIZE;
    if (track[middle] <= count) {
      from = middle;
    } else {
      to = middle;
    }
  }
  const t = count <= 0 ? 0 : (count - track[from]) / (track[to] - track[from]);
  const x = track[from + 1];
  const y = track[from + 2];
  const dx = track[to + 1] - x;
  const dy = track[to + 2] - y;
  if (Number.isNaN(track[record + 1])) {
    return { x: x + dx * t, y: y + dy * t };
  }
  const pull = 2 * t * (1 - t);
  return {
    x: x + pull * (track[record + 1] - x) + t * t * dx,
    y: y + pull * (track[record + 2] - y) + t * t * dy,
  };
}

export function positionAt(track: Track, setIndex: number): Position {
  const record = track[setIndex];
  const last = track[setIndex + 1] - KNOT_SIZE;
  const waypoints: Waypoint[] = [];
  for (let at = record + RECORD_HEAD + KNOT_SIZE; at < last; at += KNOT_SIZE) {
    waypoints.push({ count: track[at], x: track[at + 1], y: track[at + 2] });
  }
  return {
    x: track[last + 1],
    y: track[last + 2],
    pathType: PATH_TYPES[track[record]],
    ...(!Number.isNaN(track[record + 1]) && {
      control: { x: track[record + 1], y: track[record + 2] },
    }),
    ...(waypoints.length > 0 && { waypoints }),
  };
}

const BEZIER_SAMPLES = 200;

/** The move into a set as straight stretches, from its start to its dot. */
export function outlineOf(track: Track, setIndex: number): Waypoint[] {
  const counts = track[track[setIndex + 1] - KNOT_SIZE];
  const { control, waypoints = [] } = positionAt(track, setIndex);
  const sampled = control
    ? Array.from(
        { length: BEZIER_SAMPLES + 1 },
        (_, sample) => (counts * sample) / BEZIER_SAMPLES,
      )
    : [0, ...waypoints.map(waypoint => waypoint.count), counts];
  return sampled.map(count => ({ count, ...spotAt(track, setIndex, count) }));
}
