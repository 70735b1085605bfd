import { useShow } from '@/store/ShowContext';
import { dotOfSet } from '@core/drill/places';
import { groupBy } from '@core/lists';

import { usePaused } from './usePaused';
import { useCurrentSet } from './usePlayback';
import { useShowNotes } from './useSetNotes';

export function useNotes() {
  const { show, player } = useShow();
  const current = useCurrentSet();
  const entries = useShowNotes();
  usePaused();

  const bySet = groupBy(entries, entry => entry.note.setId);
  const noted = show.songs.flatMap((song, songIndex) =>
    song.sets.flatMap((set, setIndex) => {
      const noteCount = bySet.get(set.id)?.length;
      return noteCount
        ? {
            song,
            set,
            noteCount,
            open: () => player.seek(dotOfSet(show.songs, songIndex, setIndex)),
          }
        : [];
    }),
  );
  return {
    ...current,
    here: bySet.get(current.set.id) ?? [],
    elsewhere: noted.filter(({ set }) => set !== current.set),
    /** Notes whose set this copy of the drill lacks, while one of the two is ahead of the other. */
    stranded: entries.filter(
      ({ note }) => !noted.some(({ set }) => set.id === note.setId),
    ),
  };
}
