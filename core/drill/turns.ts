import { isSnap, movingCounts, STRIDE_SLACK_STEPS, stridesOf } from './strides';
import type { Point } from './surface';

const CORNER_RADIANS = (30 * Math.PI) / 180;

/**
 * The counts on which a performer reaches a corner, given the spot on each
 * count from 0. A corner with a hold in it counts from getting there.
 */
export function turnsOf(spots: Point[]): number[] {
  const strides = stridesOf(spots);
  const headings = movingCounts(strides).flatMap((moving, index) =>
    moving && !isSnap(strides, index)
      ? {
          count: index + 1,
          slackRadians: STRIDE_SLACK_STEPS / strides[index],
          x: (spots[index + 1].x - spots[index].x) / strides[index],
          y: (spots[index + 1].y - spots[index].y) / strides[index],
        }
      : [],
  );
  return headings.slice(0, -1).flatMap((heading, index) => {
    const next = headings[index + 1];
    const cosine = heading.x * next.x + heading.y * next.y;
    const least = CORNER_RADIANS + heading.slackRadians + next.slackRadians;
    return cosine < Math.cos(least) ? heading.count : [];
  });
}
