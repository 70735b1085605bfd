/** Which set of a rewrite is which set of the old drill: by formation first, and by number second. */
import type { Point, Surface } from '../drill/surface';
import { spotAt } from '../drill/track';
import { trackOf } from '../drill/unpacking';
import { range } from '../lists';

import type { ExportSet } from './show';

const SAME_DOT_STEPS = 0.25;
const MOST_COMPARED = 64;
/** The share of performers who must be on their old dots for a formation to be the same. */
const SAME_FORMATION = 0.5;

/** The same real spot in another surface's steps. */
export const onSurface = (spot: Point, from: Surface, to: Surface): Point => ({
  x:
    to.centerX +
    ((spot.x - from.centerX) * from.yardsPerStep.x) / to.yardsPerStep.x,
  y: (spot.y * from.yardsPerStep.y) / to.yardsPerStep.y,
});

/** Performers to compare, as [old, new] cast places: by label, or by place if most were relabeled. */
function comparedPerformers(
  before: ExportSet,
  after: ExportSet,
): [number, number][] {
  const places = new Map(
    after.song.performers.map(({ label }, place) => [label, place]),
  );
  const byLabel = before.song.performers.flatMap(
    ({ label }, place): [number, number][] => {
      const match = places.get(label);
      return match === undefined ? [] : [[place, match]];
    },
  );
  const fewer = Math.min(before.song.performers.length, places.size);
  const pairs =
    byLabel.length * 2 >= fewer
      ? byLabel
      : range(0, fewer - 1).map((place): [number, number] => [place, place]);
  const stride = Math.ceil(pairs.length / MOST_COMPARED);
  return pairs.filter((_, index) => index % stride === 0);
}

/** The share of performers who are on the same dots. A formation holds x and y for each in turn. */
function shareInPlace(before: Float64Array, after: Float64Array): number {
  let kept = 0;
  for (let at = 0; at < before.length; at += 2) {
    const dx = after[at] - before[at];
    const dy = after[at + 1] - before[at + 1];
    kept += Number(dx * dx + dy * dy < SAME_DOT_STEPS * SAME_DOT_STEPS);
  }
  return (2 * kept) / before.length;
}

/** How surely each old set is each new one by formation; 0 where the formations differ. */
function likenesses(olds: ExportSet[], news: ExportSet[]): number[][] {
  const pairs = comparedPerformers(olds[0], news[0]);
  const { surface } = news[0].song;
  const formation = ({ song, set, setIndex }: ExportSet, side: 0 | 1) =>
    Float64Array.from(
      pairs.flatMap(pair => {
        const track = trackOf(song.performers[pair[side]], song.sets);
        const dot = spotAt(track, setIndex, set.counts);
        const { x, y } = onSurface(dot, song.surface, surface);
        return [x, y];
      }),
    );
  const newFormations = news.map(each => formation(each, 1));

  return olds.map(old => {
    const dots = formation(old, 0);
    return news.map(({ set }, index) => {
      const share = shareInPlace(dots, newFormations[index]);
      // A hold repeats a formation, so the sheet tells those sets apart.
      const sheet =
        Number(set.counts === old.set.counts) * 4 +
        Number(set.measures === old.set.measures) * 2 +
        Number(set.title === old.set.title) * 2 +
        Number(set.number === old.set.number);
      return share > SAME_FORMATION ? share ** 4 + sheet / 1000 : 0;
    });
  });
}

/** The best pairing that keeps both drills in order, as [old, new] places. */
function alignInOrder(likeness: number[][]): [number, number][] {
  const newCount = likeness[0].length;
  const best = range(0, likeness.length).map(
    () => new Float64Array(newCount + 1),
  );
  for (let old = likeness.length - 1; old >= 0; old--) {
    for (let next = newCount - 1; next >= 0; next--) {
      const paired = likeness[old][next] + best[old + 1][next + 1];
      best[old][next] = Math.max(
        paired,
        best[old + 1][next],
        best[old][next + 1],
      );
    }
  }
  const pairs: [number, number][] = [];
  for (let old = 0, next = 0; old < likeness.length && next < newCount;) {
    const score = likeness[old][next];
    if (score > 0 && best[old][next] === score + best[old + 1][next + 1]) {
      pairs.push([old++, next++]);
    } else if (best[old][next] === best[old + 1][next]) {
      old++;
    } else {
      next++;
    }
  }
  return pairs;
}

/** The new place of each old set that is still there, by its old place. */
export function matchSets(
  olds: ExportSet[],
  news: ExportSet[],
): Map<number, number> {
  const likeness = likenesses(olds, news);
  const anchors = alignInOrder(likeness);
  const matches = new Map(anchors);
  const taken = new Set(matches.values());
  const pair = (old: number, next: number | undefined) => {
    if (next !== undefined) {
      matches.set(old, next);
      taken.add(next);
    }
  };
  const openOlds = (from: number, to: number) =>
    range(from, to).filter(old => !matches.has(old));
  const openNews = (from: number, to: number) =>
    range(from, to).filter(next => !taken.has(next));

  // A formation that moved to another point of the song.
  for (const old of openOlds(0, olds.length - 1)) {
    const alike = openNews(0, news.length - 1).filter(
      next => likeness[old][next] > 0,
    );
    pair(old, alike.sort((a, b) => likeness[old][b] - likeness[old][a]).at(0));
  }

  // Redrawn sets between two that stayed. If as many are there as before, they
  // are the same sets however they were renumbered; otherwise their numbers tell.
  const fences = [[-1, -1], ...anchors, [olds.length, news.length]];
  fences.slice(1).forEach(([oldEnd, newEnd], index) => {
    const [oldStart, newStart] = fences[index];
    const redrawn = openOlds(oldStart + 1, oldEnd - 1);
    const drawn = openNews(newStart + 1, newEnd - 1);
    const inStep = anchors.length > 0 && redrawn.length === drawn.length;
    redrawn.forEach((old, place) => {
      const sameNumber = (next: number) =>
        !taken.has(next) && news[next].set.number === olds[old].set.number;
      pair(old, inStep ? drawn[place] : drawn.find(sameNumber));
    });
  });
  return matches;
}

/** The count of the file on which a set's dot is reached. */
export const dotCount = ({ stepOff, set }: ExportSet): number =>
  stepOff + set.counts;

/** The new set nearest in counts to where an old set was, between the sets around it that stayed. */
export function nearestSet(
  olds: ExportSet[],
  news: ExportSet[],
  matches: Map<number, number>,
  gone: number,
): number {
  const kept = [...matches].sort(([a], [b]) => a - b);
  const [oldBefore, newBefore] = kept.filter(([old]) => old < gone).pop() ?? [
    0, 0,
  ];
  const newAfter = kept.find(([old]) => old > gone)?.[1] ?? news.length - 1;
  const wanted =
    dotCount(news[newBefore]) +
    dotCount(olds[gone]) -
    dotCount(olds[oldBefore]);
  const gap = (next: number) => Math.abs(dotCount(news[next]) - wanted);
  return range(newBefore, Math.max(newBefore, newAfter)).reduce(
    (nearest, next) => (gap(next) <= gap(nearest) ? next : nearest),
  );
}
