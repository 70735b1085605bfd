import { quantity } from '../words';

import type { Point, Surface, SurfaceLine } from './surface';

export const WORDINGS = ['insideOutside', 'from'] as const;
export type Wording = (typeof WORDINGS)[number];

export type Coordinate = { sideToSide: string; frontToBack: string };
export type Landmark = SurfaceLine & { name: string };

// The export rounds to a thousandth of a yard, which must not tip a half or a tie.
const ROUNDING_SLACK_STEPS = 0.001;
const TIE_SLACK_STEPS = 0.002;

/** A distance as a coordinate gives it: to the quarter step, halves up. */
export const quarterSteps = (steps: number): number =>
  Math.floor((Math.abs(steps) + ROUNDING_SLACK_STEPS) * 4 + 0.5) / 4;

/** The lines that spots are measured from. */
export const landmarksOf = (lines: SurfaceLine[]): Landmark[] =>
  lines.filter((line): line is Landmark => line.name !== null);

/** Null on the line between the sides. */
export function sideOf(surface: Surface, x: number): 1 | 2 | null {
  if (Math.abs(x - surface.centerX) <= TIE_SLACK_STEPS) {
    return null;
  }
  return x < surface.centerX ? 1 : 2;
}

function nearestIndex(
  lines: Landmark[],
  at: number,
  winsTies: (earlier: Landmark) => boolean,
): number {
  const later = lines.findIndex(line => line.atSteps >= at);
  if (later <= 0) {
    return later === 0 ? 0 : lines.length - 1;
  }
  const earlier = later - 1;
  const lead = lines[later].atSteps - at - (at - lines[earlier].atSteps);
  const tied = Math.abs(lead) <= TIE_SLACK_STEPS;
  return (tied ? winsTies(lines[earlier]) : lead > 0) ? earlier : later;
}

/** The yard line or floor line that a spot is measured from. */
export function sideToSideLandmark(surface: Surface, x: number): Landmark {
  const lines = landmarksOf(surface.xLines);
  return lines[nearestIndex(lines, x, () => true)];
}

function sideToSide(surface: Surface, x: number, wording: Wording): string {
  const line = sideToSideLandmark(surface, x);
  const steps = quarterSteps(x - line.atSteps);
  const lineSide = sideOf(surface, line.atSteps);
  if (steps === 0) {
    return lineSide ? `Side ${lineSide}: On ${line.name}` : `On ${line.name}`;
  }

  const towardSide = x < line.atSteps ? 1 : 2;
  const side = lineSide ?? towardSide;
  const lead = `Side ${side}: ${quantity(steps, 'step')}`;
  if (wording === 'insideOutside') {
    return `${lead} ${side === towardSide ? 'outside' : 'inside'} ${line.name}`;
  }
  const lines = landmarksOf(surface.xLines);
  const nextIndex = lines.indexOf(line) + (towardSide === 1 ? -1 : 1);
  const beyond =
    surface.type === 'football' && line.name === 'goal line'
      ? 'toward end zone'
      : `${side === towardSide ? 'away from' : 'toward'} center`;
  const direction =
    nextIndex in lines ? `toward ${lines[nextIndex].name}` : beyond;
  return `${lead} from ${line.name}, ${direction}`;
}

/** The hash, sideline or floor line that a spot is measured from. */
export function frontToBackLandmark(surface: Surface, y: number): Landmark {
  const lines = landmarksOf(surface.yLines);
  return lines[nearestIndex(lines, y, line => line.atSteps === 0)];
}

function frontToBack(surface: Surface, y: number): string {
  const line = frontToBackLandmark(surface, y);
  const steps = quarterSteps(y - line.atSteps);
  const direction = y < line.atSteps ? 'in front of' : 'behind';
  return steps === 0
    ? `On ${line.name}`
    : `${quantity(steps, 'step')} ${direction} ${line.name}`;
}

export const coordinateOf = (
  surface: Surface,
  spot: Point,
  wording: Wording = 'insideOutside',
): Coordinate => ({
  sideToSide: sideToSide(surface, spot.x, wording),
  frontToBack: frontToBack(surface, spot.y),
});
