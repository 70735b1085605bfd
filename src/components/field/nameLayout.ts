import { distance } from '@core/drill/geometry';
import type { Point, Surface } from '@core/drill/surface';
import { spotAt, type Track } from '@core/drill/track';

import type { Neighbor } from './crowd';
import { landmarkNames } from './landmarkNames';
import { project, type Lens, type Viewport } from './lens';
import { Occupancy, textWidth, type Box } from './Occupancy';
import type { PathLayout } from './pathLayout';

/** `at` is the dot, and `beside` the caption's box as seen from it. */
export type Caption = { neighbor: Neighbor; at: Point; beside: Box };

type Scene = {
  surface: Surface;
  lens: Lens;
  viewport: Viewport;
  setIndex: number;
  /** A caption must have room on each of these counts. */
  counts: number[];
  neighbors: Neighbor[];
  /** The selected performer's mark. Those nearest to it are captioned first. */
  own: { track: Track; width: number; height: number } | null;
  paths: PathLayout | null;
  dotDp: number;
  fontDp: number;
  most: number;
};

const MARGIN_DP = 4;

/** Clear space on the sides away from its dot, so that a caption is not read as somebody else's. */
const withMargin = (box: Box, side: Point): Box => ({
  x: box.x + (Math.sign(side.x) * MARGIN_DP) / 2,
  y: box.y + (Math.sign(side.y) * MARGIN_DP) / 2,
  width: box.width + MARGIN_DP * (side.x ? 1 : 1.5),
  height: box.height + MARGIN_DP,
});

/** Finds a caption a side of its dot that is free at every moment, and takes it. */
function placeBeside(
  dots: Point[],
  caption: string,
  moments: Occupancy[],
  { dotDp, fontDp, paths }: Scene,
) {
  const [width, height] = [textWidth(caption, fontDp) + 2, fontDp + 1];
  const [across, up] = [(width + dotDp) / 2 + 1, (height + dotDp) / 2 + 1];
  const boxAt = (dot: Point, side: Point): Box => ({
    x: dot.x + side.x,
    y: dot.y + side.y,
    width,
    height,
  });
  const hasRoom = (side: Point) =>
    !paths?.crowded.isTaken(boxAt(dots[0], side)) &&
    dots.every((dot, moment) =>
      moments[moment].isFree(withMargin(boxAt(dot, side), side)),
    );

  const side = [
    { x: across, y: 0 },
    { x: -across, y: 0 },
    { x: 0, y: -up },
    { x: 0, y: up },
  ].find(hasRoom);
  if (side) {
    dots.forEach((dot, moment) => moments[moment].take(boxAt(dot, side)));
  }
  return side && { ...side, width, height };
}

/** Places the landmarks' names, and captions for as many neighbors as have room. No caption covers a dot. */
export function layOutNames(scene: Scene) {
  const { lens, viewport, setIndex, counts, own, dotDp } = scene;
  const { width, height } = viewport;
  const dotsOf = (track: Track) =>
    counts.map(count => project(lens, spotAt(track, setIndex, count)));
  const focus = own
    ? { ...dotsOf(own.track)[0], width: own.width, height: own.height }
    : { x: width / 2, y: height / 2, width: 0, height: 0 };

  const moments = counts.map(() => new Occupancy(viewport));
  const inView = [];
  for (const neighbor of scene.neighbors) {
    const dots = dotsOf(neighbor.track);
    dots.forEach(({ x, y }, moment) =>
      moments[moment].take({ x, y, width: dotDp, height: dotDp }),
    );
    if (
      dots[0].x > 0 &&
      dots[0].y > 0 &&
      dots[0].x < width &&
      dots[0].y < height
    ) {
      inView.push({ neighbor, dots, gap: distance(focus, dots[0]) });
    }
  }

  const names = landmarkNames(
    scene.surface,
    lens,
    viewport,
    moments[0],
    scene.paths?.points ?? [],
  );
  [focus, ...names.map(name => name.box)].forEach(box => moments[0].take(box));

  const captions: Caption[] = [];
  for (const { neighbor, dots } of inView.sort((a, b) => a.gap - b.gap)) {
    const beside =
      captions.length < scene.most &&
      placeBeside(dots, neighbor.caption, moments, scene);
    if (beside) {
      captions.push({ neighbor, at: dots[0], beside });
    }
  }
  return { names, captions };
}
