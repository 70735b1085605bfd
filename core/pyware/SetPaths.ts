import type { Frames } from './frames';
import type { StepScale } from './surfaceOf';

// Where a frame's entry holds its spot.
const ENTRY_X = 2;
const ENTRY_Y = 6;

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

  /** Whether a cast member is on the very same spot throughout, as about half of them are. */
  standsStill(member: number): boolean {
    const { view, starts, rows, offsets } = this.frames;
    const { firstCount } = this;
    const first = starts[firstCount] + offsets[rows[firstCount] + member];
    const x = view.getInt32(first + ENTRY_X);
    const y = view.getInt32(first + ENTRY_Y);
    for (let count = firstCount + this.counts; count > firstCount; count--) {
      const entry = starts[count] + offsets[rows[count] + member];
      if (
        view.getInt32(entry + ENTRY_X) !== x ||
        view.getInt32(entry + ENTRY_Y) !== y
      ) {
        return false;
      }
    }
    return true;
  }

  /** Loads a cast member's path into a slot, and gives where it starts. */
  load(member: number, slot: number): number {
    const { view, starts, rows, offsets } = this.frames;
    const { x: scaleX, y: scaleY } = this.toSteps.scale;
    const { x: offsetX, y: offsetY } = this.toSteps.offset;
    const { spots, firstCount } = this;
    const lastCount = firstCount + this.counts;
    const path = this.pathIn(slot);
    for (let count = firstCount, at = path; count <= lastCount; count++) {
      const entry = starts[count] + offsets[rows[count] + member];
      spots[at++] = offsetX + scaleX * view.getInt32(entry + ENTRY_X);
      spots[at++] = offsetY + scaleY * view.getInt32(entry + ENTRY_Y);
    }
    return path;
  }
}
