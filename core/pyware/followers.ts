/**
 * Follow the leader. A follower passes the spot that somebody ahead started
 * from, and keeps to that performer's path from there to the end of the set.
 * Paths, and the spots and strides on them, are places in `SetPaths.spots`.
 */
import { squaredGapToSegment } from '../drill/geometry';

import type { SetPaths } from './SetPaths';

const ON_PATH_STEPS = 0.05;
/** A stride passes a corner that falls within it by at most this share of the bend at either end. */
const CUT_PER_BEND = 0.75;
const WIDEST_CUT_STEPS = 1.5;
/** Wider than a straight path may wander from the line between its ends. */
const BESIDE_LINE_STEPS = 0.3;
/** Performers who start closer than this share a spot, and neither is behind the other. */
const LEAST_INTERVAL_STEPS = 0.5;
/** The least share of a move that must lie on the leader's path. */
const LEAST_SHARE = 1 / 3;
/** Bounds the work on a file that crowds its whole cast onto one patch. */
const MOST_LEADERS_TRIED = 300;

function gap(spots: Float64Array, a: number, b: number): number {
  const dx = spots[b] - spots[a];
  const dy = spots[b + 1] - spots[a + 1];
  return Math.sqrt(dx * dx + dy * dy);
}

/** How much the stride out of a spot differs from the stride into it. */
function bend(spots: Float64Array, at: number): number {
  const x = spots[at + 2] - 2 * spots[at] + spots[at - 2];
  const y = spots[at + 3] - 2 * spots[at + 1] + spots[at - 1];
  return Math.sqrt(x * x + y * y);
}

/** The start of the first stride of a path, from `from` on, that passes a spot. -1 if none does. */
function strideNear(
  { spots, counts }: SetPaths,
  spot: number,
  path: number,
  from: number,
): number {
  const last = path + counts * 2;
  for (let at = from; at < last; at += 2) {
    const squaredGap = squaredGapToSegment(
      spots[spot] - spots[at],
      spots[spot + 1] - spots[at + 1],
      spots[at + 2] - spots[at],
      spots[at + 3] - spots[at + 1],
    );
    if (squaredGap <= WIDEST_CUT_STEPS * WIDEST_CUT_STEPS) {
      const lesserBend = Math.min(
        bend(spots, Math.max(at, path + 2)),
        bend(spots, Math.min(at + 2, last - 2)),
      );
      const slack = ON_PATH_STEPS + CUT_PER_BEND * lesserBend;
      if (squaredGap <= slack * slack) {
        return at;
      }
    }
  }
  return -1;
}

function retraces(paths: SetPaths, follower: number, leader: number): boolean {
  const { spots, counts } = paths;
  if (gap(spots, follower, leader) < LEAST_INTERVAL_STEPS) {
    return false;
  }
  const joins = strideNear(paths, leader, follower, follower);
  if (joins < 0) {
    return false;
  }
  const last = follower + counts * 2;
  let shared = 0;
  for (let at = joins + 4, stride = leader; at <= last; at += 2) {
    stride = strideNear(paths, at, leader, stride);
    if (stride < 0) {
      return false;
    }
    shared += gap(spots, at - 2, at);
  }
  let own = 0;
  for (let at = follower; at <= joins; at += 2) {
    own += gap(spots, at, at + 2);
  }
  return shared >= (own + shared) * LEAST_SHARE;
}

/** A quick test that rules out most of the leaders who march a straight line. */
function endsOnLine(
  { spots, counts }: SetPaths,
  follower: number,
  leader: number,
): boolean {
  const toDot = counts * 2;
  const squaredGap = squaredGapToSegment(
    spots[follower + toDot] - spots[leader],
    spots[follower + toDot + 1] - spots[leader + 1],
    spots[leader + toDot] - spots[leader],
    spots[leader + toDot + 1] - spots[leader + 1],
  );
  return squaredGap <= BESIDE_LINE_STEPS * BESIDE_LINE_STEPS;
}

/** Between which values along one axis a spot on a path may lie. */
function extentOf({ spots, counts }: SetPaths, first: number) {
  let least = Infinity;
  let most = -Infinity;
  for (let at = first; at <= first + counts * 2; at += 2) {
    least = Math.min(least, spots[at]);
    most = Math.max(most, spots[at]);
  }
  return { least: least - WIDEST_CUT_STEPS, most: most + WIDEST_CUT_STEPS };
}

const STRIPS = 80;
const STRIP_STEPS = 2;

/** The strip of the surface that an x lies in. The outer two take whatever is beyond them. */
const stripOf = (x: number) =>
  Math.max(0, Math.min(STRIPS - 1, (x / STRIP_STEPS) | 0));

/**
 * Everybody who moves in one set, any of whom may be a leader. They are chained
 * by the strip in which they start, so that a path looks only at those near it.
 */
export class Movers {
  private total = 0;
  private readonly places: Int32Array;
  private readonly straight: Uint8Array;
  private readonly firstInStrip = new Int32Array(STRIPS);
  private readonly nextInStrip: Int32Array;

  constructor(
    private readonly paths: SetPaths,
    castSize: number,
  ) {
    this.places = new Int32Array(castSize);
    this.straight = new Uint8Array(castSize);
    this.nextInStrip = new Int32Array(castSize);
  }

  /** Begins a set. */
  clear(): void {
    this.total = 0;
    this.firstInStrip.fill(-1);
  }

  add(path: number, isStraight: boolean): void {
    const mover = this.total++;
    const strip = stripOf(this.paths.spots[path]);
    this.places[mover] = path;
    this.straight[mover] = isStraight ? 1 : 0;
    this.nextInStrip[mover] = this.firstInStrip[strip];
    this.firstInStrip[strip] = mover;
  }

  /** Whether a curved path retraces any of theirs. */
  lead(path: number): boolean {
    const { paths, places, straight, firstInStrip, nextInStrip } = this;
    const across = extentOf(paths, path);
    const { least, most } = extentOf(paths, path + 1);
    const lastStrip = stripOf(across.most);
    let tries = MOST_LEADERS_TRIED;
    for (let strip = stripOf(across.least); strip <= lastStrip; strip++) {
      let mover = firstInStrip[strip];
      for (; mover >= 0 && tries > 0; mover = nextInStrip[mover]) {
        const other = places[mover];
        const y = paths.spots[other + 1];
        if (
          y >= least &&
          y <= most &&
          (!straight[mover] || endsOnLine(paths, path, other))
        ) {
          if (retraces(paths, path, other)) {
            return true;
          }
          tries--;
        }
      }
    }
    return false;
  }
}
