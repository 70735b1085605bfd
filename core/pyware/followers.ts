/**
 * Follow the leader. A follower passes the spot that somebody ahead started
 * from, and keeps to that performer's path from there to the end of the set.
 */
import { squaredGapToSegment } from '../drill/geometry';

import type { SetPaths } from './SetPaths';

const ON_PATH_STEPS = 0.05;
/** Performers who start closer than this share a spot, and neither is behind the other. */
const LEAST_INTERVAL_STEPS = 0.5;
/** The least share of a move that must lie on the leader's path. */
const LEAST_SHARE = 1 / 3;

// What is kept of each path: its box, and how far off its strides it may really run.
const [MIN_X, MAX_X, MIN_Y, MAX_Y, SLACK, OUTLINE_SIZE] = [0, 1, 2, 3, 4, 5];

export class FollowerFinder {
  private readonly outlines: Float64Array;
  private readonly starts: Float64Array;

  constructor(
    private readonly paths: SetPaths,
    mostPaths: number,
  ) {
    this.outlines = new Float64Array(mostPaths * OUTLINE_SIZE);
    this.starts = new Float64Array(mostPaths * 2);
  }

  /** Takes note of the curved path in a slot. */
  add(slot: number): void {
    const { spots, counts } = this.paths;
    const path = this.paths.pathIn(slot);
    const last = path + counts * 2;
    let minX = Math.min(spots[path], spots[last]);
    let maxX = Math.max(spots[path], spots[last]);
    let minY = Math.min(spots[path + 1], spots[last + 1]);
    let maxY = Math.max(spots[path + 1], spots[last + 1]);
    let sharpest = 0;
    for (let at = path + 2; at < last; at += 2) {
      const x = spots[at];
      const y = spots[at + 1];
      const bendX = spots[at + 2] - 2 * x + spots[at - 2];
      const bendY = spots[at + 3] - 2 * y + spots[at - 1];
      sharpest = Math.max(sharpest, bendX * bendX + bendY * bendY);
      minX = Math.min(minX, x);
      maxX = Math.max(maxX, x);
      minY = Math.min(minY, y);
      maxY = Math.max(maxY, y);
    }
    // A stride cuts across a corner that falls between two counts.
    const slack = ON_PATH_STEPS + Math.sqrt(sharpest) / 2;
    const outline = slot * OUTLINE_SIZE;
    this.outlines[outline + MIN_X] = minX - slack;
    this.outlines[outline + MAX_X] = maxX + slack;
    this.outlines[outline + MIN_Y] = minY - slack;
    this.outlines[outline + MAX_Y] = maxY + slack;
    this.outlines[outline + SLACK] = slack;
    this.starts[slot * 2] = spots[path];
    this.starts[slot * 2 + 1] = spots[path + 1];
  }

  /** Whether the path in a slot retraces any other in the first `slots`. */
  follows(slot: number, slots: number): boolean {
    const { outlines, starts } = this;
    const outline = slot * OUTLINE_SIZE;
    const halfWidth =
      (outlines[outline + MAX_X] - outlines[outline + MIN_X]) / 2;
    const halfDepth =
      (outlines[outline + MAX_Y] - outlines[outline + MIN_Y]) / 2;
    const middleX = outlines[outline + MIN_X] + halfWidth;
    const middleY = outlines[outline + MIN_Y] + halfDepth;
    // The leader is most often next in the cast, so the search starts there.
    let other = Math.max(0, slot - 1);
    for (let left = slots; left > 0; left--) {
      if (
        Math.abs(starts[other * 2] - middleX) <= halfWidth &&
        Math.abs(starts[other * 2 + 1] - middleY) <= halfDepth &&
        this.retraces(slot, other)
      ) {
        return true;
      }
      other = other + 1 < slots ? other + 1 : 0;
    }
    return false;
  }

  private retraces(followerSlot: number, leaderSlot: number): boolean {
    const { outlines, paths } = this;
    const { spots, counts } = paths;
    const follower = paths.pathIn(followerSlot);
    const leader = paths.pathIn(leaderSlot);
    const end = follower + counts * 2;
    const box = leaderSlot * OUTLINE_SIZE;
    if (
      spots[end] < outlines[box + MIN_X] ||
      spots[end] > outlines[box + MAX_X] ||
      spots[end + 1] < outlines[box + MIN_Y] ||
      spots[end + 1] > outlines[box + MAX_Y] ||
      this.gap(follower, leader) < LEAST_INTERVAL_STEPS
    ) {
      return false;
    }

    const ownSlack = outlines[followerSlot * OUTLINE_SIZE + SLACK];
    const joins = this.strideNear(leader, follower, end, ownSlack);
    if (joins < 0) {
      return false;
    }
    let shared = 0;
    for (let at = joins + 4, stride = leader; at <= end; at += 2) {
      stride = this.strideNear(
        at,
        stride,
        leader + counts * 2,
        outlines[box + SLACK],
      );
      if (stride < 0) {
        return false;
      }
      shared += this.gap(at - 2, at);
    }
    let own = 0;
    for (let at = follower; at <= joins; at += 2) {
      own += this.gap(at, at + 2);
    }
    return shared >= (own + shared) * LEAST_SHARE;
  }

  /** The start of the first stride between `from` and `to` that passes a spot, or -1. */
  private strideNear(
    spot: number,
    from: number,
    to: number,
    slack: number,
  ): number {
    const { spots } = this.paths;
    for (let at = from; at < to; at += 2) {
      const gap = squaredGapToSegment(
        spots[spot] - spots[at],
        spots[spot + 1] - spots[at + 1],
        spots[at + 2] - spots[at],
        spots[at + 3] - spots[at + 1],
      );
      if (gap <= slack * slack) {
        return at;
      }
    }
    return -1;
  }

  private gap(a: number, b: number): number {
    const { spots } = this.paths;
    const dx = spots[b] - spots[a];
    const dy = spots[b + 1] - spots[a + 1];
    return Math.sqrt(dx * dx + dy * dy);
  }
}
