import type { Frames } from './frames';
import type { StepScale } from './surfaceOf';

/**
 * Paths through one set, count by count and in steps. They share one buffer,
 * since a large show has tens of thousands: a path is known by where it starts
 * in `spots`, and holds x and y for each count from 0.
 */
export class SetPaths {
  readonly spots: Float64Array;
  counts = 0;
  private firstCount = 0;

  constructor(
    private readonly frames: Frames,
    private readonly toSteps: StepScale,
    mostPaths: number,
    mostCounts: number,
  ) {
    this.spots = new Float64Array(mostPaths * (mostCounts + 1) * 2);
  }

  turnTo(firstCount: number, counts: number): void {
    this.firstCount = firstCount;
    this.counts = counts;
  }

  /** Where the path in a slot starts. */
  pathIn(slot: number): number {
    return slot * (this.counts + 1) * 2;
  }

  /** Loads a cast member's path into a slot, and gives where it starts. */
  load(member: number, slot: number): number {
    const { spots } = this;
    const source = this.frames.spots;
    const rowSize = this.frames.castSize * 2;
    const { x: scaleX, y: scaleY } = this.toSteps.scale;
    const { x: offsetX, y: offsetY } = this.toSteps.offset;
    const path = this.pathIn(slot);
    const last = path + this.counts * 2;
    let from = this.firstCount * rowSize + member * 2;
    for (let at = path; at <= last; at += 2, from += rowSize) {
      spots[at] = offsetX + scaleX * source[from];
      spots[at + 1] = offsetY + scaleY * source[from + 1];
    }
    return path;
  }
}
