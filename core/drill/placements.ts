import type { Placement } from './surface';
import { firstReaching } from './timing';

/**
 * Where a shape lies at a song count, gliding from each count to the next.
 * `toCounts` holds each placement's `toCount`. Null while the shape is absent.
 */
export function placementAt(
  placements: Placement[],
  toCounts: number[],
  songCount: number,
): Omit<Placement, 'fromCount' | 'toCount'> | null {
  'worklet';
  const index = firstReaching(toCounts, songCount);
  const to = placements[index];
  if (songCount >= to.fromCount) {
    return songCount <= to.toCount ? to : null;
  }
  if (index === 0 || toCounts[index - 1] !== to.fromCount - 1) {
    return null;
  }
  const from = placements[index - 1];
  const t = songCount - from.toCount;
  const turn = to.rotationRadians - from.rotationRadians;
  return {
    center: {
      x: from.center.x + (to.center.x - from.center.x) * t,
      y: from.center.y + (to.center.y - from.center.y) * t,
    },
    widthSteps: from.widthSteps + (to.widthSteps - from.widthSteps) * t,
    depthSteps: from.depthSteps + (to.depthSteps - from.depthSteps) * t,
    rotationRadians:
      from.rotationRadians + Math.atan2(Math.sin(turn), Math.cos(turn)) * t,
  };
}
