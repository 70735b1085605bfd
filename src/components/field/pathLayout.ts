import { distance } from '@core/drill/geometry';
import type { Page } from '@core/drill/page';
import type { Point } from '@core/drill/surface';

import { project, xy, type Lens, type Viewport } from './lens';
import { Occupancy } from './Occupancy';
import { placeMarks } from './pathMarks';
import { arrowsData, dotsData, pathData } from './pathShape';

/** "book" has both paths with all their marks, "move" only the path in, and "plain" both paths bare. */
export type PathDetail = 'book' | 'move' | 'plain';

const LEAST_COUNT_GAP_DP = 5;

/** A path out that doubles back over the path in is drawn just beside it, so that both can be read. */
function besideIfRetracing(
  counts: Point[],
  pathIn: Occupancy,
  scale: number,
): Point[] {
  const away = counts.filter(point => distance(point, counts[0]) > 8);
  const retraced = away.filter(point =>
    pathIn.isTaken({ ...point, width: 3, height: 3 }),
  );
  if (retraced.length <= away.length / 2) {
    return counts;
  }
  const shift = (8 * scale) / distance(counts[0], retraced[0]);
  const [dx, dy] = [
    (retraced[0].y - counts[0].y) * shift,
    (counts[0].x - retraced[0].x) * shift,
  ];
  return counts.map(({ x, y }) => ({ x: x + dx, y: y + dy }));
}

/** Everything that is drawn of a page's paths, in dp. */
export function layOutPaths(
  page: Page,
  detail: PathDetail,
  lens: Lens,
  viewport: Viewport,
  scale: number,
) {
  const { move } = page;
  const next = detail === 'move' ? undefined : page.next?.move;
  const countsIn = move.spots.map(spot => project(lens, spot));

  const taken = {
    marks: new Occupancy(viewport),
    lines: new Occupancy(viewport),
  };
  taken.lines.takeLine(countsIn, 6);
  const countsOut = besideIfRetracing(
    next?.spots.map(spot => project(lens, spot)) ?? [],
    taken.lines,
    scale,
  );
  taken.lines.takeLine(countsOut, 6);
  const marks =
    detail === 'plain' ? [] : placeMarks(page, detail, lens, scale, taken);

  const arrows = (counts: Point[], sizeDp: number) =>
    arrowsData(counts, sizeDp * scale, 110, at => {
      const box = { ...at, width: 12 * scale, height: 12 * scale };
      const clear = !taken.marks.isTaken(box);
      if (clear) {
        taken.marks.take(box);
      }
      return clear;
    });
  const marchedCounts = move.legs.reduce(
    (counts, leg) => counts + (leg.stepSize === null ? 0 : leg.counts),
    0,
  );
  const countGapDp =
    (move.distanceSteps / marchedCounts) * Math.abs(lens.stepX);
  const countStride = Math.max(
    1,
    2 ** Math.ceil(Math.log2(LEAST_COUNT_GAP_DP / countGapDp)),
  );
  const moved = marks.filter(
    mark => mark.x !== mark.anchor.x || mark.y !== mark.anchor.y,
  );

  const layout = {
    marks,
    pathIn: move.shape === 'hold' ? '' : pathData(countsIn, move.turns),
    pathOut:
      !next || next.shape === 'hold' ? '' : pathData(countsOut, next.turns),
    arrowsIn: arrows(countsIn, 8),
    arrowsOut: arrows(countsOut, 6.5),
    counts:
      detail === 'plain'
        ? ''
        : dotsData(countsIn.filter((_, count) => count % countStride === 0)),
    tethers: moved.map(mark => `M${xy(mark.anchor)}L${xy(mark)}`).join(''),
    /** Where a neighbor's label would be in the way. */
    crowded: taken.lines,
    points: [...countsIn, ...countsOut, ...marks],
  };
  marks.forEach(mark => taken.lines.take(mark));
  return layout;
}
export type PathLayout = ReturnType<typeof layOutPaths>;
