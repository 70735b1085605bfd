import { z } from 'zod';

import { dotOfSet } from '@core/drill/places';
import type { Place, Song } from '@core/drill/show';

/** Where somebody left off in a show. It names the set by id, so that it outlasts a rewrite. */
export const bookmarkSchema = z.object({
  setId: z.string(),
  /** Null for the set's own dot. */
  count: z.int().nullable(),
  /** The performer whom a leader or staff member picked. */
  picked: z.object({ label: z.string(), exportId: z.string() }).nullable(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export function bookmarkOf(
  songs: Song[],
  place: Place,
  picked: Bookmark['picked'],
): Bookmark {
  const set = songs[place.songIndex].sets[place.setIndex];
  return {
    setId: set.id,
    count: place.count < set.counts ? place.count : null,
    picked,
  };
}

/** The bookmarked place, or the show's first set if there is none or it is gone. */
export function placeOf(songs: Song[], bookmark: Bookmark | null): Place {
  const isMarked = (set: { id: string }) => set.id === bookmark?.setId;
  const songIndex = songs.findIndex(song => song.sets.some(isMarked));
  if (songIndex < 0) {
    return dotOfSet(songs, 0, 0);
  }
  const setIndex = songs[songIndex].sets.findIndex(isMarked);
  const dot = dotOfSet(songs, songIndex, setIndex);
  return { ...dot, count: Math.min(dot.count, bookmark?.count ?? dot.count) };
}
