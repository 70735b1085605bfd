import type { Point, Surface } from '@core/drill/surface';

import { RULER_DP, type Lens, type Viewport } from './lens';
import { textWidth, type Box, type Occupancy } from './Occupancy';
import { rulerLines, type RulerLine } from './rulerLines';

export const NAME_FONT_DP = 11;
export const NAME_HEIGHT_DP = 14;

/** `dropDp` is how far below its line a name stands. */
export type LandmarkName = RulerLine & {
  box: Box;
  onRight: boolean;
  dropDp: number;
};

const BESIDE_LINE = [false, true].flatMap(onRight =>
  [10, -10].map(dropDp => ({ onRight, dropDp })),
);
/** Where lines lie close together, a name beside one could belong to the next. */
const ON_LINE = [{ onRight: false, dropDp: 0 }];
const CLOSE_DP = 60;

/** The front-to-back lines to name, each at whichever end and side of its line covers fewest of the `busy` points. */
export function landmarkNames(
  surface: Surface,
  lens: Lens,
  viewport: Viewport,
  taken: Occupancy,
  busy: Point[],
): LandmarkName[] {
  const dpOf = (y: number) => lens.originY + y * lens.stepY;
  const lines = rulerLines(surface.yLines, dpOf, {
    lengthDp: viewport.height - RULER_DP - NAME_HEIGHT_DP,
    leastGapDp: NAME_HEIGHT_DP + 2,
    anchorSteps: 0,
  });
  const close = lines
    .slice(1)
    .some(
      ({ line }, index) =>
        Math.abs(dpOf(line.atSteps) - dpOf(lines[index].line.atSteps)) <
        CLOSE_DP,
    );
  const clashes = ({ box }: LandmarkName) =>
    Number(!taken.isFree(box)) +
    busy.filter(
      ({ x, y }) =>
        Math.abs(x - box.x) < box.width / 2 + 10 && Math.abs(y - box.y) < 16,
    ).length;

  return lines.map(each => {
    const width = textWidth(each.line.name, NAME_FONT_DP);
    return (close ? ON_LINE : BESIDE_LINE)
      .map(place => {
        const x = place.onRight
          ? viewport.width - width / 2 - 4
          : width / 2 + 4;
        return {
          ...each,
          ...place,
          box: {
            x,
            y: dpOf(each.line.atSteps) + place.dropDp,
            width,
            height: NAME_HEIGHT_DP,
          },
        };
      })
      .reduce((best, name) => (clashes(name) < clashes(best) ? name : best));
  });
}
