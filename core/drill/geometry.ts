import type { Bounds, Point } from './surface';

export const distance = (a: Point, b: Point): number =>
  Math.hypot(b.x - a.x, b.y - a.y);

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

export function boundsOf(points: readonly Point[]): Bounds {
  const bounds = {
    minX: Infinity,
    minY: Infinity,
    maxX: -Infinity,
    maxY: -Infinity,
  };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

/** The squared distance of (x, y) from the segment that runs from the origin to (endX, endY). */
export function squaredGapToSegment(
  x: number,
  y: number,
  endX: number,
  endY: number,
): number {
  const along = x * endX + y * endY;
  if (along <= 0) {
    return x * x + y * y;
  }
  const squaredLength = endX * endX + endY * endY;
  if (along >= squaredLength) {
    return (x - endX) * (x - endX) + (y - endY) * (y - endY);
  }
  const across = x * endY - y * endX;
  return (across * across) / squaredLength;
}
