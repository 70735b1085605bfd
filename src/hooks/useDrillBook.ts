import { useEffect, useMemo, useState } from 'react';

import { useShow } from '@/store/ShowContext';
import { joined } from '@/utils/joined';
import { measuresText } from '@core/drill/measures';
import { dotOfSet, turnPage } from '@core/drill/places';
import type { Place, Song } from '@core/drill/show';
import { sum } from '@core/lists';
import { quantity } from '@core/words';

import { usePlayback, useStepping } from './usePlayback';

/** Long enough for the open page to be on screen first. */
const READY_AFTER_MS = 100;

/** Three leaves take turns through the book, since drawing over one costs less than making one. */
const slotOf = (songs: Song[], { songIndex, setIndex }: Place): number =>
  (sum(songs.slice(0, songIndex).map(song => song.sets.length)) + setIndex) % 3;

/** The open page, and the two beside it once there has been time to draw them, so that a turn has nothing left to work out. */
export function useDrillBook() {
  const { show, performers } = useShow();
  const { songs } = show;
  const songIndex = usePlayback(playback => playback.songIndex);
  const setIndex = usePlayback(playback => playback.setIndex);
  const song = songs[songIndex];
  const set = song.sets[setIndex];

  const around = useMemo(() => {
    const here = dotOfSet(songs, songIndex, setIndex);
    return [here, turnPage(songs, here, -1), turnPage(songs, here, 1)].flatMap(
      place => (place ? { place, slot: slotOf(songs, place), performers } : []),
    );
  }, [songs, songIndex, setIndex, performers]);
  const [ready, setReady] = useState<typeof around>([]);
  useEffect(() => {
    const timer = setTimeout(() => setReady(around), READY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [around]);
  const [open] = around;
  const kept = ready.filter(
    leaf => leaf.performers === performers && leaf.slot !== open.slot,
  );

  return {
    title: joined(`Set ${set.number}`, set.title),
    subtitle:
      set.counts > 0
        ? joined(quantity(set.counts, 'count'), measuresText(set))
        : `Start of ${song.title}`,
    leaves: [open, ...kept].sort((a, b) => a.slot - b.slot),
    openSlot: open.slot,
    turn: useStepping('set').step,
  };
}
