/** How a move is put into words. Every screen and the inspect command say it this way. */
import { runsOf, sum } from '../lists';
import { capitalized, listOf, quantity } from '../words';

import { quarterSteps } from './coordinates';
import type { Crossing } from './crossings';
import type { Leg } from './legs';
import type { Move } from './move';

const TINY_STEP_ABOVE = 32;
const MOST_LEGS_LISTED = 4;

export const stepSizeText = (stepSize: number | null): string =>
  stepSize === null ? 'Hold' : `${stepSize} to 5`;

export const distanceText = (steps: number): string =>
  quantity(quarterSteps(steps), 'step');

/** A step size, with the distance beside one too small to picture: "201 to 5 (0.5 steps)". */
export const paceText = (pace: Pick<Leg, 'stepSize' | 'distanceSteps'>) =>
  pace.stepSize !== null && pace.stepSize > TINY_STEP_ABOVE
    ? `${stepSizeText(pace.stepSize)} (${distanceText(pace.distanceSteps)})`
    : stepSizeText(pace.stepSize);

export const SHAPE_TEXT: Record<Move['shape'], string> = {
  hold: 'hold',
  straight: 'straight',
  curve: 'curved',
  followLeader: 'follow the leader',
};

/** "count 8", or "between counts 7 and 8" */
export const whenText = (count: number): string =>
  Number.isInteger(count)
    ? `count ${count}`
    : `between counts ${Math.floor(count)} and ${Math.ceil(count)}`;

function legsSummary(legs: Leg[]): string {
  const sizes = legs.flatMap(leg => leg.stepSize ?? []);
  const held = sum(legs.map(leg => (leg.stepSize === null ? leg.counts : 0)));
  const [largest, smallest] = [Math.min(...sizes), Math.max(...sizes)];
  const pace =
    largest === smallest
      ? `at ${stepSizeText(largest)}`
      : `between ${stepSizeText(largest)} and ${stepSizeText(smallest)}`;
  const holds = held > 0 ? `, holding ${quantity(held, 'count')} in all` : '';
  return `${sizes.length} short moves ${pace}${holds}`;
}

/** "Hold 4, then 8 at 5.5 to 5". Null for a set of one leg. */
export function legsText(legs: Leg[]): string | null {
  if (legs.length < 2) {
    return null;
  }
  if (legs.length > MOST_LEGS_LISTED) {
    return legsSummary(legs);
  }
  const parts = legs.map(leg =>
    leg.stepSize === null
      ? `hold ${leg.counts}`
      : `${leg.counts} at ${paceText(leg)}`,
  );
  return capitalized(parts.join(', then '));
}

/** "Turn on count 12", "Turn on counts 4 and 11–12" */
export function turnsText(turns: number[]): string | null {
  const spans = runsOf(turns.map((count, index) => count - index)).map(
    ({ start, end }) =>
      end - start > 1 ? `${turns[start]}–${turns[end - 1]}` : `${turns[start]}`,
  );
  return turns.length > 0
    ? `Turn on count${turns.length > 1 ? 's' : ''} ${listOf(spans)}`
    : null;
}

/** "the 35", "the front hash", "line C" */
export const theLine = ({ lineName }: Crossing): string =>
  /^line /i.test(lineName) ? lineName : `the ${lineName}`;

/** "Lands on the 35", with the counts if any landing comes before the last. */
export function landingsText(move: Move): string | null {
  const parts = move.landings.map(landing =>
    move.landings[0].stepCount < move.counts
      ? `${theLine(landing)} on count ${landing.stepCount}`
      : theLine(landing),
  );
  return parts.length > 0 ? `Lands on ${listOf(parts)}` : null;
}

/** "Side 1 40 on count 4 and Side 1 35 on count 12" */
export const crossingsText = (crossings: Crossing[]): string =>
  listOf(
    crossings.map(({ line, count }) => `${line} on count ${count}`),
    Infinity,
  );

/** A move in a line: "12 counts, straight, 24.2 to 5" */
export function moveSummary(move: Move): string {
  if (move.counts === 0) {
    return 'starting spot';
  }
  const pace = legsText(move.legs)?.toLowerCase() ?? paceText(move);
  const parts = [quantity(move.counts, 'count'), SHAPE_TEXT[move.shape]];
  return (move.shape === 'hold' ? parts : [...parts, pace]).join(', ');
}
