import { useState } from 'react';

import { useGo } from '@/navigation/useGo';
import { useShow } from '@/store/ShowContext';
import { dotOfSet, turnPage } from '@core/drill/places';
import type { Place } from '@core/drill/show';
import { range } from '@core/lists';

import { usePaused } from './usePaused';
import { useCurrentSet, usePlayback } from './usePlayback';

export const SHEET_MODES = { sets: 'Sets in song', counts: 'Counts in set' };

/** The rows of the sheet are a song's sets or a set's counts. Each is known by its index or its count. */
export function useCoordinateSheet() {
  const go = useGo();
  const { show, player } = useShow();
  const current = useCurrentSet();
  const count = usePlayback(playback => playback.count);
  const [mode, setMode] = useState<keyof typeof SHEET_MODES>('sets');
  const { song, songIndex, set, setIndex } = current;
  const bySets = mode === 'sets';
  usePaused();

  function beside(step: 1 | -1): Place | null {
    if (bySets) {
      return songIndex + step in show.songs
        ? dotOfSet(show.songs, songIndex + step, 0)
        : null;
    }
    return turnPage(show.songs, current, step);
  }
  const going = (place: Place | null) =>
    place ? () => player.seek(place) : undefined;

  return {
    ...current,
    mode,
    setMode,
    rows: bySets
      ? range(0, song.sets.length - 1)
      : range(Math.min(1, set.counts), set.counts),
    currentRow: bySets ? setIndex : count,
    openRow: (row: number) => {
      player.seek(
        bySets
          ? dotOfSet(show.songs, songIndex, row)
          : { songIndex, setIndex, count: row },
      );
      go.navigate(bySets ? 'DrillBook' : 'CountFollower', undefined, {
        pop: true,
      });
    },
    goBefore: going(beside(-1)),
    goAfter: going(beside(1)),
  };
}
