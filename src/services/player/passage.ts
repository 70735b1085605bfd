/** Which counts of a song get played. */
import type { DrillSet, Place } from '@core/drill/show';

/** A range of the current song's sets, by index. */
export type Loop = { firstSet: number; lastSet: number };

export const isOutside = (loop: Loop | null, setIndex: number): boolean =>
  loop !== null && (setIndex < loop.firstSet || setIndex > loop.lastSet);

/** A loop with no counts, such as the opening set alone, takes in the next move. Null if there is none. */
export function playable(
  sets: DrillSet[],
  { firstSet, lastSet }: Loop,
): Loop | null {
  const firstMove = sets.findIndex(
    (set, index) => index >= firstSet && set.counts > 0,
  );
  return firstMove < 0
    ? null
    : { firstSet, lastSet: Math.max(lastSet, firstMove) };
}

/**
 * Where Play steps off. On a set's dot that is the move into the set, unless it
 * `resumes` and there is a move to go on to. Anywhere else it is that very count.
 */
export function startingPlace(
  sets: DrillSet[],
  { songIndex, setIndex, count }: Place,
  loop: Loop | null,
  resumes: boolean,
): Place {
  const onDot = count === sets[setIndex].counts;
  const movesOn = onDot && (resumes || count === 0);
  const start = movesOn
    ? sets.findIndex((set, index) => index > setIndex && set.counts > 0)
    : setIndex;
  if (loop && isOutside(loop, start)) {
    return { songIndex, setIndex: loop.firstSet, count: 0 };
  }
  return {
    songIndex,
    setIndex: Math.max(start, setIndex),
    count: onDot ? 0 : count,
  };
}
