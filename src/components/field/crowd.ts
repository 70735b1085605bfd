import type { BackdropDot } from '@core/contract/drillFiles';
import type { CustomView } from '@core/contract/settings';
import { distance } from '@core/drill/geometry';
import type { Dot, Performer, Song } from '@core/drill/show';
import type { Point } from '@core/drill/surface';
import { locate } from '@core/drill/timing';
import { spotAt, type Track } from '@core/drill/track';
import { trackOf } from '@core/drill/unpacking';

/** Somebody drawn around the selected performer. A student's neighbors have no `performer`. */
export type Neighbor = {
  key: number;
  track: Track;
  color: string;
  caption: string;
  performer?: Performer;
};

/** How far from a tap somebody can be and still be meant by it: a finger's width. */
const TAP_REACH_DP = 28;

function captionOf(
  symbol: string,
  performer: Performer | undefined,
  style: CustomView['labelStyle'],
): string {
  if (!performer || performer.labelOrigin === 'blank' || style === 'symbol') {
    return symbol;
  }
  return style === 'both' ? `${symbol} ${performer.label}` : performer.label;
}

/** The last song count up to this one on which anybody changes color or symbol. */
export function lastRestyle(dots: Dot[], songCount: number): number {
  let last = 0;
  for (const { restyles } of dots) {
    for (const { fromCount } of restyles) {
      last = fromCount <= songCount ? Math.max(last, fromCount) : last;
    }
  }
  return last;
}

/** Everybody but `own` whom the view may show, as they look at a song count. With nobody selected, all show. */
export function neighborsOf(
  song: Song,
  backdrop: BackdropDot[],
  own: Performer | undefined,
  view: Pick<CustomView, 'neighbors' | 'labelStyle'>,
  songCount: number,
): Neighbor[] {
  const shows = (inSection: boolean) =>
    !own ||
    (view.neighbors === 'section' ? inSection : view.neighbors !== 'none');
  let key = 0;
  const neighbor = (dot: Dot, performer?: Performer): Neighbor => {
    const { color, symbol } =
      dot.restyles.filter(({ fromCount }) => fromCount <= songCount).pop() ??
      dot;
    return {
      key: key++,
      track: trackOf(dot, song.sets),
      color,
      caption: captionOf(symbol, performer, view.labelStyle),
      performer,
    };
  };
  return [
    ...song.performers
      .filter(each => each !== own && shows(each.section === own?.section))
      .map(each => neighbor(each, each)),
    ...backdrop.filter(dot => shows(dot.inSection)).map(dot => neighbor(dot)),
  ];
}

export function spotAtSongCount(
  track: Track,
  setCounts: number[],
  songCount: number,
) {
  'worklet';
  const { setIndex, count } = locate(setCounts, songCount);
  return spotAt(track, setIndex, count);
}

/** The `most` who stand nearest to `own` on a count. */
export function nearestTo(
  own: Track,
  neighbors: Neighbor[],
  setIndex: number,
  count: number,
  most: number,
): Neighbor[] {
  const spot = spotAt(own, setIndex, count);
  return neighbors
    .map(neighbor => ({
      neighbor,
      gap: distance(spot, spotAt(neighbor.track, setIndex, count)),
    }))
    .sort((a, b) => a.gap - b.gap)
    .slice(0, most)
    .map(each => each.neighbor);
}

/** The target nearest to a tap, if any is within reach. The earlier wins a tie. */
export function tapped<Target extends { at: Point }>(
  tap: Point,
  targets: Target[],
): Target | undefined {
  return targets
    .filter(target => distance(tap, target.at) <= TAP_REACH_DP)
    .sort((a, b) => distance(tap, a.at) - distance(tap, b.at))
    .at(0);
}
