import { distance } from '@core/drill/geometry';
import type { Point } from '@core/drill/surface';

import { xy } from './lens';

/** Path data through each count's point: smooth along an arc, and sharp on the counts in `corners`. */
export function pathData(counts: Point[], corners: number[]): string {
  const knots: (Point & { sharp: boolean })[] = [];
  counts.forEach((point, count) => {
    if (count === 0 || distance(knots[knots.length - 1], point) > 0.5) {
      knots.push({ ...point, sharp: corners.includes(count) });
    }
  });

  /** A third of the way from a knot toward its neighbor, along the path's heading there. */
  const handle = (at: number, step: 1 | -1): Point => {
    const [knot, toward] = [knots[at], knots[at + step]];
    const behind = knot.sharp ? knot : (knots[at - step] ?? knot);
    const share = distance(knot, toward) / 3 / (distance(behind, toward) || 1);
    return {
      x: knot.x + (toward.x - behind.x) * share,
      y: knot.y + (toward.y - behind.y) * share,
    };
  };
  return knots
    .map((knot, at) =>
      at === 0
        ? `M${xy(knot)}`
        : `C${xy(handle(at - 1, 1))} ${xy(handle(at, -1))} ${xy(knot)}`,
    )
    .join('');
}

/** Round dots, for a stroke with round caps. */
export const dotsData = (points: Point[]): string =>
  points.map(point => `M${xy(point)}h.01`).join('');

/** Arrowheads along a path, `spacingDp` or more apart, at places that `isClear` allows. The end comes first. */
export function arrowsData(
  counts: Point[],
  sizeDp: number,
  spacingDp: number,
  isClear: (at: Point) => boolean,
): string {
  let data = '';
  let sinceLast = spacingDp;
  for (let count = counts.length - 1; count > 0; count--) {
    const [from, to] = [counts[count - 1], counts[count]];
    const stride = distance(from, to);
    const at = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    if (stride > 0.2 && sinceLast >= spacingDp && isClear(at)) {
      const [dx, dy] = [
        ((to.x - from.x) / stride) * sizeDp,
        ((to.y - from.y) / stride) * sizeDp,
      ];
      const wing = (side: number) =>
        xy({ x: at.x - dx * 0.7 + dy * side, y: at.y - dy * 0.7 - dx * side });
      data += `M${xy({ x: at.x + dx, y: at.y + dy })}L${wing(0.9)}L${wing(-0.9)}Z`;
      sinceLast = 0;
    }
    sinceLast += stride;
  }
  return data;
}
