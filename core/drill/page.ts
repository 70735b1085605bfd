import { distance } from './geometry';
import { moveOf, type Move } from './move';
import type { DrillSet, Performer, Song } from './show';
import { spotAt } from './track';
import { trackOf } from './unpacking';

/** One page of one performer's drill book. */
export type Page = {
  performer: Performer;
  set: DrillSet;
  move: Move;
  /** The set that the move steps off from. */
  previousSet: DrillSet | null;
  /** The move that steps off from this set's dot. */
  next: { set: DrillSet; move: Move } | null;
  /** What the last rewrite did to this page, if anything. */
  change: Performer['changes'][number] | null;
};

/** Whether `later` is a part of the same file that follows on in the same music. */
export const runsOn = (
  earlier: Song | undefined,
  later: Song | undefined,
): boolean =>
  earlier !== undefined &&
  earlier.exportId === later?.exportId &&
  later.sets[0].startMs > earlier.sets[0].startMs;

/**
 * A performer as `later` has them, if they step off into it from their last dot
 * in `earlier`. They may not where staff moved or removed a part between the two.
 */
function marchingOn(
  earlier: Song,
  later: Song,
  label: string,
): Performer | undefined {
  const [from, to] = [earlier, later].map(song =>
    song.performers.find(each => each.label === label),
  );
  if (!from || !to) {
    return undefined;
  }
  const lastDot = spotAt(
    trackOf(from, earlier.sets),
    earlier.sets.length - 1,
    Infinity,
  );
  const stepOff = spotAt(trackOf(to, later.sets), 0, 0);
  return distance(lastDot, stepOff) === 0 ? to : undefined;
}

export function pageOf(
  songs: Song[],
  songIndex: number,
  setIndex: number,
  performer: Performer,
): Page {
  const [before, song, after] = [
    songs[songIndex - 1],
    songs[songIndex],
    songs[songIndex + 1],
  ];

  function nextMove(): Page['next'] {
    if (setIndex + 1 < song.sets.length) {
      return {
        set: song.sets[setIndex + 1],
        move: moveOf(song, performer, setIndex + 1),
      };
    }
    const same =
      runsOn(song, after) && marchingOn(song, after, performer.label);
    return same ? { set: after.sets[0], move: moveOf(after, same, 0) } : null;
  }

  return {
    performer,
    set: song.sets[setIndex],
    move: moveOf(song, performer, setIndex),
    previousSet:
      song.sets[setIndex - 1] ??
      (runsOn(before, song) && marchingOn(before, song, performer.label)
        ? before.sets[before.sets.length - 1]
        : null),
    next: nextMove(),
    change:
      performer.changes.find(change => change.setIndex === setIndex) ?? null,
  };
}
