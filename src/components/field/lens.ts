/** From steps on the surface to dp on the screen, and back. */
import type { Perspective } from '@core/contract/settings';
import { clamp } from '@core/drill/geometry';
import type { Bounds, Point, Surface } from '@core/drill/surface';

/** The spot in the middle of the view, and the zoom. */
export type Camera = Point & { dpPerYard: number };

/** The view's size, and the yards that one step goes to the right and down in it. */
export type Viewport = {
  width: number;
  height: number;
  yardsRight: number;
  yardsDown: number;
};

/** `origin + step × spot`, in a view of this size. */
export type Lens = {
  width: number;
  height: number;
  originX: number;
  originY: number;
  stepX: number;
  stepY: number;
};

/** Room around what is framed: for marks, the side's name above and the yard numbers below. */
const MARGIN = { sides: 30, top: 54, bottom: 44 };
export const RULER_DP = 24;
const MOST_DP_PER_YARD = 160;

/** How far past each edge of the view the still layers are drawn, as a share of its size. */
export const OVERSCAN = 0.35;

/** The director has side 1 on the left and the front sideline nearest. A performer has it all turned around. */
export function viewportOf(
  { width, height }: { width: number; height: number },
  { yardsPerStep }: Surface,
  perspective: Perspective,
): Viewport {
  const turn = perspective === 'director' ? 1 : -1;
  return {
    width,
    height,
    yardsRight: yardsPerStep.x * turn,
    yardsDown: -yardsPerStep.y * turn,
  };
}

export function lensOf(camera: Camera, viewport: Viewport): Lens {
  'worklet';
  const stepX = camera.dpPerYard * viewport.yardsRight;
  const stepY = camera.dpPerYard * viewport.yardsDown;
  return {
    width: viewport.width,
    height: viewport.height,
    originX: viewport.width / 2 - camera.x * stepX,
    originY: viewport.height / 2 - camera.y * stepY,
    stepX,
    stepY,
  };
}

export function project(lens: Lens, spot: Point): Point {
  'worklet';
  return {
    x: lens.originX + spot.x * lens.stepX,
    y: lens.originY + spot.y * lens.stepY,
  };
}

export function unproject(lens: Lens, point: Point): Point {
  'worklet';
  return {
    x: (point.x - lens.originX) / lens.stepX,
    y: (point.y - lens.originY) / lens.stepY,
  };
}

export function cameraFraming(frame: Bounds, viewport: Viewport): Camera {
  const fit = (dp: number, steps: number, yardsPerStep: number) =>
    Math.max(dp, 20) / Math.abs(steps * yardsPerStep);
  const dpPerYard = Math.min(
    MOST_DP_PER_YARD,
    fit(
      viewport.width - 2 * MARGIN.sides,
      frame.maxX - frame.minX,
      viewport.yardsRight,
    ),
    fit(
      viewport.height - MARGIN.top - MARGIN.bottom,
      frame.maxY - frame.minY,
      viewport.yardsDown,
    ),
  );
  const lowerBy = (MARGIN.top - MARGIN.bottom) / 2;
  return {
    x: (frame.minX + frame.maxX) / 2,
    y:
      (frame.minY + frame.maxY) / 2 -
      lowerBy / (dpPerYard * viewport.yardsDown),
    dpPerYard,
  };
}

/** Where a camera may look, and how far it may pull back. */
export type Reach = Bounds & { leastDpPerYard: number };

/** Zooms about a point of the view and then slides, so that what is under the fingers stays there. */
export function moveCamera(
  camera: Camera,
  viewport: Viewport,
  reach: Reach,
  move: { about: Point; zoom: number; slide: Point },
): Camera {
  'worklet';
  const held = unproject(lensOf(camera, viewport), move.about);
  const dpPerYard = clamp(
    camera.dpPerYard * move.zoom,
    reach.leastDpPerYard,
    MOST_DP_PER_YARD,
  );
  const right = move.about.x + move.slide.x - viewport.width / 2;
  const down = move.about.y + move.slide.y - viewport.height / 2;
  return {
    x: clamp(
      held.x - right / (dpPerYard * viewport.yardsRight),
      reach.minX,
      reach.maxX,
    ),
    y: clamp(
      held.y - down / (dpPerYard * viewport.yardsDown),
      reach.minY,
      reach.maxY,
    ),
    dpPerYard,
  };
}

/** How far a still layer may be stretched before it is drawn again. */
const MOST_STRETCH = 2;

/** Whether a camera has left what was drawn for another, or stretches it too far. */
export function outruns(
  camera: Camera,
  drawn: Camera,
  viewport: Viewport,
): boolean {
  'worklet';
  const stretch = camera.dpPerYard / drawn.dpPerYard;
  const middle = project(lensOf(drawn, viewport), camera);
  const offCenter = Math.max(
    Math.abs(middle.x / viewport.width - 0.5),
    Math.abs(middle.y / viewport.height - 0.5),
  );
  return stretch > MOST_STRETCH || offCenter + 0.5 / stretch > 0.5 + OVERSCAN;
}

/** The same middle, and at least this many steps each way. */
export function atLeast(bounds: Bounds, steps: number): Bounds {
  const growX = Math.max(0, steps - (bounds.maxX - bounds.minX)) / 2;
  const growY = Math.max(0, steps - (bounds.maxY - bounds.minY)) / 2;
  return {
    minX: bounds.minX - growX,
    maxX: bounds.maxX + growX,
    minY: bounds.minY - growY,
    maxY: bounds.maxY + growY,
  };
}

export const cornersOf = ({ minX, minY, maxX, maxY }: Bounds): Point[] => [
  { x: minX, y: minY },
  { x: maxX, y: maxY },
];

/** The view with its overscan, in dp. */
export const drawnArea = ({ width, height }: Viewport): Bounds => ({
  minX: -Math.round(width * OVERSCAN),
  minY: -Math.round(height * OVERSCAN),
  maxX: Math.round(width * (1 + OVERSCAN)),
  maxY: Math.round(height * (1 + OVERSCAN)),
});

/** A point as SVG path data takes it. */
export const xy = ({ x, y }: Point): string =>
  `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
