import { distance } from '@core/drill/geometry';
import type { Point } from '@core/drill/surface';
import { spotAt } from '@core/drill/track';

import type { Neighbor } from './crowd';
import { project, type Lens, type Viewport } from './lens';
import { Occupancy, textWidth, type Box } from './Occupancy';

/** `at` is the dot, and `beside` the caption's box as seen from it. */
export type Caption = { neighbor: Neighbor; at: Point; beside: Box };

type Scene = {
  lens: Lens;
  viewport: Viewport;
  setIndex: number;
  /** A caption must have room on each of these counts. */
  counts: number[];
  dotDp: number;
  fontDp: number;
  /** Those nearest this point are captioned first, and its box stays clear. */
  focus: Box;
  most: number;
  crowded?: Occupancy;
};

/** Captions for as many neighbors as have room. None covers a dot, so they give way before the form does. */
export function layOutCaptions(neighbors: Neighbor[], scene: Scene): Caption[] {
  const {
    lens,
    viewport,
    setIndex,
    counts,
    dotDp,
    fontDp,
    focus,
    most,
    crowded,
  } = scene;
  const moments = counts.map(() => new Occupancy(viewport));
  moments[0].take(focus);
  const inView = neighbors.flatMap(neighbor => {
    const dots = counts.map(count =>
      project(lens, spotAt(neighbor.track, setIndex, count)),
    );
    dots.forEach(({ x, y }, moment) =>
      moments[moment].take({ x, y, width: dotDp, height: dotDp }),
    );
    const [{ x, y }] = dots;
    return x > 0 && y > 0 && x < viewport.width && y < viewport.height
      ? { neighbor, dots, gap: distance(focus, dots[0]) }
      : [];
  });

  const captions: Caption[] = [];
  for (const { neighbor, dots } of inView.sort((a, b) => a.gap - b.gap)) {
    const size = {
      width: textWidth(neighbor.caption, fontDp) + 2,
      height: fontDp + 1,
    };
    const [across, up] = [
      (size.width + dotDp) / 2 + 1,
      (size.height + dotDp) / 2 + 1,
    ];
    const boxAt = (dot: Point, side: Point): Box => ({
      ...size,
      x: dot.x + side.x,
      y: dot.y + side.y,
    });
    const side = [
      { x: across, y: 0 },
      { x: 0, y: -up },
      { x: -across, y: 0 },
      { x: 0, y: up },
    ].find(
      each =>
        !crowded?.isTaken(boxAt(dots[0], each)) &&
        dots.every((dot, moment) => moments[moment].isFree(boxAt(dot, each))),
    );
    if (side) {
      dots.forEach((dot, moment) => moments[moment].take(boxAt(dot, side)));
      if (
        captions.push({
          neighbor,
          at: dots[0],
          beside: { ...size, ...side },
        }) >= most
      ) {
        break;
      }
    }
  }
  return captions;
}
