/** In steps from the center: negative x is side 1, positive y is toward the front. */
export type Spot = readonly [x: number, y: number];

/** A line on the ground, measured along its length. */
export type Trail = { lengthSteps: number; at: (steps: number) => Spot };

const CURVE_SAMPLES = 64;

export const stepsBetween = (a: Spot, b: Spot): number =>
  Math.hypot(b[0] - a[0], b[1] - a[1]);

export const between = (a: Spot, b: Spot, share: number): Spot => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

/** Even shares from 0 to 1. */
export const shares = (length: number): number[] =>
  Array.from({ length }, (_, index) => index / Math.max(1, length - 1));

/** Clockwise as the director sees it. */
export function turned(spot: Spot, center: Spot, degrees: number): Spot {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const x = spot[0] - center[0];
  const y = spot[1] - center[1];
  return [center[0] + x * cos - y * sin, center[1] + x * sin + y * cos];
}

export function onBezier(controls: Spot[], share: number): Spot {
  if (controls.length === 1) {
    return controls[0];
  }
  const inner = controls
    .slice(1)
    .map((control, index) => between(controls[index], control, share));
  return onBezier(inner, share);
}

/** Enough spots along a curve that straight lines between them look smooth. */
export const traced = (curve: (share: number) => Spot): Spot[] =>
  shares(CURVE_SAMPLES).map(curve);

export function trailThrough(spots: Spot[]): Trail {
  const marks = [0];
  for (let index = 1; index < spots.length; index++) {
    marks.push(marks[index - 1] + stepsBetween(spots[index - 1], spots[index]));
  }
  return {
    lengthSteps: marks[marks.length - 1],
    at: steps => {
      const next = marks.findIndex(mark => mark > steps);
      if (next < 0) {
        return spots[spots.length - 1];
      }
      const share = (steps - marks[next - 1]) / (marks[next] - marks[next - 1]);
      return between(spots[next - 1], spots[next], share);
    },
  };
}
