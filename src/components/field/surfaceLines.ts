import { boundsOf } from '@core/drill/geometry';
import type { Bounds, Surface, SurfaceLine } from '@core/drill/surface';
import { range } from '@core/lists';

import {
  cornersOf,
  drawnArea,
  project,
  unproject,
  xy,
  type Lens,
  type Viewport,
} from './lens';

const END_ZONE_YARDS = 10;
const LEAST_STEP_DP = 6;

/** The designer's grid, and on a whole field its end zones too. */
export function groundOf({
  border,
  widthSteps,
  yardsPerStep,
  xLines,
}: Surface): Bounds {
  const endZone = xLines.some(line => line.name === 'goal line')
    ? END_ZONE_YARDS / yardsPerStep.x
    : 0;
  return {
    ...border,
    minX: Math.min(border.minX, -endZone),
    maxX: Math.max(border.maxX, widthSteps + endZone),
  };
}

/** The surface's markings as path data, one path for each weight of line. */
export function surfaceLines(surface: Surface, lens: Lens, viewport: Viewport) {
  const seen = boundsOf(
    cornersOf(drawnArea(viewport)).map(corner => unproject(lens, corner)),
  );
  const ground = groundOf(surface);
  const segment = (x1: number, y1: number, x2: number, y2: number) =>
    `M${xy(project(lens, { x: x1, y: y1 }))}L${xy(project(lens, { x: x2, y: y2 }))}`;
  const ruled = (
    xs: number[],
    ys: number[],
    { minX, minY, maxX, maxY }: Bounds,
  ) =>
    [
      ...xs.map(x => segment(x, minY, x, maxY)),
      ...ys.map(y => segment(minX, y, maxX, y)),
    ].join('');

  const placesOf =
    (lines: SurfaceLine[], least: number, most: number) =>
    (...kinds: SurfaceLine['kind'][]) =>
      lines.flatMap(({ kind, atSteps }) =>
        kinds.includes(kind) && atSteps >= least && atSteps <= most
          ? atSteps
          : [],
      );
  const xsOf = placesOf(surface.xLines, seen.minX, seen.maxX);
  const ysOf = placesOf(surface.yLines, seen.minY, seen.maxY);

  /** Short marks where two sets of lines meet, `reachX` or `reachY` steps each way. */
  const marks = (xs: number[], ys: number[], reachX: number, reachY: number) =>
    xs
      .flatMap(x =>
        ys.map(y => segment(x - reachX, y - reachY, x + reachX, y + reachY)),
      )
      .join('');
  const reach = Math.max(0.5, 3 / Math.abs(lens.stepX));

  // The step grid runs on past the field, so that a spot out there can be counted off too.
  const { centerX } = surface;
  const steps =
    Math.min(Math.abs(lens.stepX), Math.abs(lens.stepY)) < LEAST_STEP_DP
      ? ''
      : ruled(
          range(
            Math.ceil(seen.minX - centerX),
            Math.floor(seen.maxX - centerX),
          ).map(step => centerX + step),
          range(Math.ceil(seen.minY), Math.floor(seen.maxY)),
          seen,
        );

  return {
    steps,
    minor: ruled(xsOf('minor'), ysOf('minor'), surface.border),
    major: ruled(
      [...xsOf('major'), ground.minX, ground.maxX],
      [...ysOf('major'), ground.minY, ground.maxY],
      ground,
    ),
    hashGuides: ruled([], ysOf('hash'), surface.border),
    hashes:
      marks(xsOf('major'), ysOf('hash'), reach, 0) +
      marks(xsOf('hash'), ysOf('major'), 0, reach),
    ticks:
      marks(xsOf('major'), ysOf('minorHash', 'tick'), reach / 2, 0) +
      marks(xsOf('minorHash', 'tick'), ysOf('major', 'hash'), 0, reach / 2),
  };
}
