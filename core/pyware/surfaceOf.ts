import type { Placement, Point, Shape, Surface } from '../drill/surface';

import { isPicturePath, lastPart } from './fileNames';
import type { Grid } from './grid';
import { fieldMarkings, floorMarkings, type NamedLine } from './markings';
import type { Visual } from './visuals';

/** Turns the file's thousandths of a unit into steps: `offset + scale × value`. */
export type StepScale = { scale: Point; offset: Point };

const FULL_FIELD_YARDS = 100;

const stored = (steps: number) => Math.round(steps * 10_000) / 10_000 + 0;

/** The lines of a grid as a surface, with the grid's own cover and no props yet. */
export function surfaceOf(grid: Grid): {
  surface: Surface;
  toSteps: StepScale;
} {
  const { border, stepsPerUnit, unit } = grid;
  const isFootball =
    unit.yards === 1 &&
    ([...grid.xLines, ...grid.yLines].some(line => line.kind === 'hash') ||
      border.right - border.left >= FULL_FIELD_YARDS);
  const { edges, xLines, yLines } = isFootball
    ? fieldMarkings(grid)
    : floorMarkings(grid);

  const xSteps = (at: number) => stored((at - edges.left) * stepsPerUnit.x);
  const ySteps = (at: number) => stored((edges.front - at) * stepsPerUnit.y);
  const inSteps = (lines: NamedLine[], stepsOf: (at: number) => number) =>
    lines
      .map(({ at, kind, name, label }) => ({
        atSteps: stepsOf(at),
        kind,
        name,
        label,
      }))
      .sort((a, b) => a.atSteps - b.atSteps);

  const [minX, maxX] = [xSteps(border.left), xSteps(border.right)];
  const [minY, maxY] = [ySteps(border.front), ySteps(border.back)];
  const overBorder: Placement = {
    fromCount: 0,
    toCount: 0xffff,
    center: { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
    widthSteps: maxX - minX,
    depthSteps: maxY - minY,
    rotationRadians: 0,
  };
  const cover = {
    pictureName: grid.coverName,
    picturePath: null,
    placements: [overBorder],
  };

  return {
    surface: {
      type: isFootball ? 'football' : 'indoor',
      widthSteps: xSteps(edges.right),
      depthSteps: ySteps(edges.back),
      border: { minX, minY, maxX, maxY },
      centerX: xSteps(0),
      yardsPerStep: {
        x: unit.yards / stepsPerUnit.x,
        y: unit.yards / stepsPerUnit.y,
      },
      xLines: inSteps(xLines, xSteps),
      yLines: inSteps(yLines, ySteps),
      floorCover: grid.coverName ? { source: 'grid', shapes: [cover] } : null,
      props: [],
    },
    toSteps: {
      scale: { x: stepsPerUnit.x / 1000, y: -stepsPerUnit.y / 1000 },
      offset: { x: xSteps(0), y: ySteps(0) },
    },
  };
}

/** Adds the props and cover props that show between two counts of the file, which are a song's. */
export function withVisuals(
  surface: Surface,
  visuals: Visual[],
  { scale, offset }: StepScale,
  [firstCount, lastCount]: [number, number],
): Surface {
  const covers = [...(surface.floorCover?.shapes ?? [])];
  const props: Shape[] = [];
  for (const { text, flat, showings } of visuals) {
    const placements = showings
      .filter(
        ({ fromCount, toCount }) =>
          fromCount <= lastCount && toCount >= firstCount,
      )
      .map(({ fromCount, toCount, x1, y1, x2, y2, milliradians }) => ({
        fromCount: Math.max(fromCount, firstCount) - firstCount,
        toCount: Math.min(toCount, lastCount) - firstCount,
        center: {
          x: stored(offset.x + (scale.x * (x1 + x2)) / 2),
          y: stored(offset.y + (scale.y * (y1 + y2)) / 2),
        },
        widthSteps: stored(Math.abs(scale.x * (x2 - x1))),
        depthSteps: stored(Math.abs(scale.y * (y2 - y1))),
        rotationRadians: milliradians / 1000,
      }));
    if (placements.length > 0 && (!text || isPicturePath(text))) {
      const pictureName = text ? lastPart(text) : null;
      (text && flat ? covers : props).push({
        pictureName,
        picturePath: null,
        placements,
      });
    }
  }
  const source = surface.floorCover?.source ?? 'prop';
  return {
    ...surface,
    floorCover: covers.length > 0 ? { source, shapes: covers } : null,
    props,
  };
}
