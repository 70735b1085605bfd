import { z } from 'zod';

import { dotOfSet } from '@core/drill/places';
import type { Place, Song } from '@core/drill/show';

/** Where somebody left off in a show. It names the set by id, so that it outlasts a rewrite. */
export const bookmarkSchema = z.object({
  setId: z.string(),
  /** Where that set stood, in case a rewrite removes it. */
  near: z.object({ songId: z.string(), setIndex: z.int() }).optional(),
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
    near: { songId: songs[place.songIndex].id, setIndex: place.setIndex },
    count: place.count < set.counts ? place.count : null,
    picked,
  };
}

/** The bookmarked place. If its set is gone, the set that now stands there, or else the show's first. */
export function placeOf(songs: Song[], bookmark: Bookmark | null): Place {
  const isMarked = (set: { id: string }) => set.id === bookmark?.setId;
  const songIndex = songs.findIndex(song => song.sets.some(isMarked));
  if (songIndex < 0) {
    const { songId, setIndex = 0 } = bookmark?.near ?? {};
    const same = songs.findIndex(song => songId && song.id === songId);
    return same < 0
      ? dotOfSet(songs, 0, 0)
      : dotOfSet(songs, same, Math.min(setIndex, songs[same].sets.length - 1));
  }
  const setIndex = songs[songIndex].sets.findIndex(isMarked);
  const dot = dotOfSet(songs, songIndex, setIndex);
  return { ...dot, count: Math.min(dot.count, bookmark?.count ?? dot.count) };
}
