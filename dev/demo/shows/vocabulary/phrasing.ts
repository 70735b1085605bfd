import type { Spot } from './geometry';
import type { Move } from './moves';

/** One move for the first counts and another for the rest: a corner, a change of pace or a late step-off. */
export const legs =
  (firstCounts: number, first: Move, rest: Move): Move =>
  (from, counts) => {
    const early = first(from, firstCounts);
    const late = rest(
      from.map((_, member) => early(member, firstCounts)),
      counts - firstCounts,
    );
    return (member, count) =>
      count <= firstCounts
        ? early(member, count)
        : late(member, count - firstCounts);
  };

/** Members step off in order, every two counts, and each moves for `moveCounts`. */
export const ripple =
  (moveCounts: number, move: Move): Move =>
  (from, counts) => {
    const spotOf = move(from, moveCounts);
    const stepOffs = Math.floor((counts - moveCounts) / 2) + 1;
    return (member, count) => {
      const waitCounts = 2 * Math.floor((member * stepOffs) / from.length);
      return spotOf(
        member,
        Math.max(0, Math.min(moveCounts, count - waitCounts)),
      );
    };
  };

/** Cuts the group into equal parts, each with its own move. */
export const split =
  (...moves: Move[]): Move =>
  (from, counts) => {
    const size = Math.ceil(from.length / moves.length);
    const parts = moves.map((move, part) =>
      move(from.slice(part * size, (part + 1) * size), counts),
    );
    return (member, count) =>
      parts[Math.floor(member / size)](member % size, count);
  };

/** Counts the group off in ones and twos, each with its own move. */
export const alternate =
  (ones: Move, twos: Move): Move =>
  (from, counts) => {
    const parts = [ones, twos].map((move, part) =>
      move(
        from.filter((_, member) => member % 2 === part),
        counts,
      ),
    );
    return (member, count) => parts[member % 2](Math.floor(member / 2), count);
  };

/** The group's first half makes the move, and its second half the mirror image across the center line. */
export const mirrored = (move: Move): Move => split(move, mirrorImage(move));

const flipped = ([x, y]: Spot): Spot => [-x, y];

const mirrorImage =
  (move: Move): Move =>
  (from, counts) => {
    const spotOf = move(from.map(flipped).reverse(), counts);
    return (member, count) => flipped(spotOf(from.length - 1 - member, count));
  };
