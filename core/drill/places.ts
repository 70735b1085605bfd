/** Moving through a show by sets and by counts, across songs too. */
import type { Place, Song } from './show';

type Songs = readonly Pick<Song, 'sets'>[];

/** A set's own dot, which is its last count. */
export const dotOfSet = (
  songs: Songs,
  songIndex: number,
  setIndex: number,
): Place => ({
  songIndex,
  setIndex,
  count: songs[songIndex].sets[setIndex].counts,
});

/** The set before or after. Null at either end of the show. */
export function turnPage(
  songs: Songs,
  { songIndex, setIndex }: Omit<Place, 'count'>,
  step: 1 | -1,
): Place | null {
  if (setIndex + step in songs[songIndex].sets) {
    return dotOfSet(songs, songIndex, setIndex + step);
  }
  const next = songIndex + step;
  return next in songs
    ? dotOfSet(songs, next, step > 0 ? 0 : songs[next].sets.length - 1)
    : null;
}

/** The count before or after. Null at either end of the show. */
export function stepCount(
  songs: Songs,
  place: Place,
  step: 1 | -1,
): Place | null {
  const count = place.count + step;
  if (
    count >= 0 &&
    count <= songs[place.songIndex].sets[place.setIndex].counts
  ) {
    return { ...place, count };
  }
  const page = turnPage(songs, place, step);
  return page && step > 0 ? { ...page, count: Math.min(1, page.count) } : page;
}
