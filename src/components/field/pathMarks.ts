import { distance } from '@core/drill/geometry';
import type { Page } from '@core/drill/page';
import type { Point } from '@core/drill/surface';

import { project, type Lens } from './lens';
import { textWidth, type Box, type Occupancy } from './Occupancy';

/** `anchor` is the true place. The box is moved off it only where another mark has the room. */
export type PathMark = Box & {
  kind: 'dot' | 'previous' | 'next' | 'crossing' | 'midway';
  text: string;
  anchor: Point;
};

export const MARK_FONT_DP = 13;
const HEIGHTS = { dot: 28, previous: 24, next: 24, crossing: 20, midway: 16 };
const SAME_SPOT_STEPS = 0.125;
/** In eighths of a turn, from the direction that a mark prefers. */
const BEARINGS = [0, 4, 1, -1, 3, -3, 2, -2];

/**
 * Places a page's set numbers, crossings and midway so that none hides another.
 * They are taken in `marks`, and those that must move keep off `lines` if they can.
 */
export function placeMarks(
  page: Page,
  detail: 'book' | 'move',
  lens: Lens,
  scale: number,
  taken: { marks: Occupancy; lines: Occupancy },
): PathMark[] {
  function place(
    kind: PathMark['kind'],
    text: string,
    spot: Point,
    preferredEighths = -2,
  ): PathMark {
    const anchor = project(lens, spot);
    const height = HEIGHTS[kind] * scale;
    const width = Math.max(
      height,
      textWidth(text, MARK_FONT_DP * scale) + 10 * scale,
    );
    const home = { ...anchor, width, height };
    let box = home;
    // Count by count, the performer's own mark would cover a tag just when it matters.
    if (
      taken.marks.isTaken(home) ||
      (detail === 'move' && kind === 'crossing')
    ) {
      const around = [26, 34, 46, 62]
        .flatMap(reach =>
          BEARINGS.map(bearing => {
            const angle = ((preferredEighths + bearing) * Math.PI) / 4;
            return {
              ...home,
              x: anchor.x + Math.cos(angle) * reach * scale,
              y: anchor.y + Math.sin(angle) * reach * scale,
            };
          }),
        )
        .filter(candidate => taken.marks.isFree(candidate));
      box =
        around.find(candidate => taken.lines.isFree(candidate)) ??
        around.at(0) ??
        home;
    }
    taken.marks.take(box);
    return { ...box, kind, text, anchor };
  }

  // Sets that share one spot share one mark, since a mark off to the side would read as a move.
  const { move, set, previousSet } = page;
  const next = detail === 'book' ? page.next : null;
  const isHere = (spot: Point) => distance(spot, move.dot) < SAME_SPOT_STEPS;
  const first = previousSet && isHere(move.spots[0]) ? previousSet : set;
  const last = next && isHere(next.move.dot) ? next.set : set;

  return [
    place(
      'dot',
      first === last ? set.number : `${first.number}–${last.number}`,
      move.dot,
    ),
    previousSet &&
      first === set &&
      place('previous', previousSet.number, move.spots[0]),
    next && last === set && place('next', next.set.number, next.move.dot),
    ...move.crossings.map(({ count, spot, axis }) =>
      place('crossing', `${count}`, spot, axis === 'x' ? -2 : 0),
    ),
    move.midway && place('midway', '', move.midway, 2),
  ].flatMap(mark => mark || []);
}
