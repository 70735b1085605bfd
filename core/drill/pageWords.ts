import { quantity } from '../words';

import { coordinateOf, type Wording } from './coordinates';
import type { Move } from './move';
import type { Page } from './page';
import {
  crossingsText,
  landingsText,
  moveSummary,
  theLine,
  turnsText,
  whenText,
} from './phrases';
import type { Point, Surface } from './surface';

/** A coordinate on one line. */
export function spotText(
  surface: Surface,
  spot: Point,
  wording: Wording,
): string {
  const { sideToSide, frontToBack } = coordinateOf(surface, spot, wording);
  return `${sideToSide} · ${frontToBack}`;
}

/** What a rewrite did to a set, with the old coordinate if the dot moved. */
export function changeText(
  surface: Surface,
  { change, move }: Pick<Page, 'change' | 'move'>,
  wording: Wording,
): string | null {
  if (!change?.was) {
    return change && 'New set';
  }
  const was = spotText(surface, change.was, wording);
  return was === spotText(surface, move.dot, wording)
    ? 'Changed: same dot, new path or counts'
    : `Changed. Was ${was}`;
}

/** A whole page as a screen reader says it. */
export function pageSentence(
  surface: Surface,
  page: Page,
  wording: Wording,
): string {
  const { set, move, next } = page;
  const spot = (at: Point) => spotText(surface, at, wording);
  const passed = [...move.crossings, ...move.hashCrossings];
  return [
    `Set ${[set.number, set.title, set.measures && `measures ${set.measures}`].filter(Boolean).join(', ')}`,
    spot(move.dot),
    changeText(surface, page, wording),
    moveSummary(move),
    move.largeStep && 'Large step',
    turnsText(move.turns),
    passed.length > 0 && `Crosses ${crossingsText(passed)}`,
    landingsText(move),
    move.midway &&
      `Midway, ${whenText(move.midway.count)}: ${spot(move.midway)}`,
    next &&
      `Next, set ${next.set.number}: ${quantity(next.move.counts, 'count')}`,
  ]
    .flatMap(part => (part ? `${part.replace(' · ', ', ')}.` : []))
    .join(' ');
}

/** What happens on one count of a move. */
export function countEvents(move: Move, count: number) {
  const onCount = ({ stepCount }: { stepCount: number }) => stepCount === count;
  const leg = move.legs.find(
    each => count > each.startCount && count <= each.startCount + each.counts,
  );
  const crossings = move.crossings.filter(onCount);
  const holds = leg?.stepSize === null;
  const turns = move.turns.includes(count);
  const midway = move.midway !== null && Math.ceil(move.midway.count) === count;
  const between = (at: number) => (at === count ? '' : ` at ${at}`);
  const words = [
    count === 0 && move.counts > 0 && 'step off',
    holds && 'hold',
    ...[...crossings, ...move.hashCrossings.filter(onCount)].map(
      each => `crossing ${theLine(each)}${between(each.count)}`,
    ),
    ...move.landings.filter(onCount).map(each => `landing on ${theLine(each)}`),
    turns && 'turn',
    midway && `midway${between(move.counts / 2)}`,
  ];
  return {
    leg,
    crossings,
    holds,
    turns,
    midway,
    text: words.filter(Boolean).join(', '),
  };
}
