import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Playback } from '@/services/player/Player';
import { useShow } from '@/store/ShowContext';
import { pageOf } from '@core/drill/page';
import { stepCount, turnPage } from '@core/drill/places';

const never = () => () => {};

/** One plain value of the playback. A screen that is covered does not follow it. */
export function usePlayback<Value>(
  select: (playback: Playback) => Value,
): Value {
  const { state } = useShow().player;
  return useSyncExternalStore(useIsFocused() ? state.subscribe : never, () =>
    select(state.get()),
  );
}

/** Like `usePlayback`, but it waits for a scrub to end. It is for whatever costs too much to draw under a moving finger. */
function useSettledPlayback<Value>(
  select: (playback: Playback) => Value,
): Value {
  const { state } = useShow().player;
  const subscribe = useCallback(
    (listener: () => void) =>
      state.subscribe(() => state.get().scrubbing || listener()),
    [state],
  );
  return useSyncExternalStore(useIsFocused() ? subscribe : never, () =>
    select(state.get()),
  );
}

/** A song and set, with the selected performer's page for it. */
export function useSetAt(songIndex: number, setIndex: number) {
  const { show, performers } = useShow();
  return useMemo(() => {
    const song = show.songs[songIndex];
    const performer = performers[songIndex];
    const page = performer
      ? pageOf(show.songs, songIndex, setIndex, performer)
      : null;
    return { songIndex, setIndex, song, set: song.sets[setIndex], page };
  }, [show, performers, songIndex, setIndex]);
}
export type CurrentSet = ReturnType<typeof useSetAt>;

/** The one that the show is on. */
export const useCurrentSet = (): CurrentSet =>
  useSetAt(
    usePlayback(playback => playback.songIndex),
    useSettledPlayback(playback => playback.setIndex),
  );

const STEPPERS = { set: turnPage, count: stepCount };

/** Going back and on by a set or by a count. */
export function useStepping(by: keyof typeof STEPPERS) {
  const { show, player } = useShow();
  const hasBefore = usePlayback(
    playback => STEPPERS[by](show.songs, playback, -1) !== null,
  );
  const hasAfter = usePlayback(
    playback => STEPPERS[by](show.songs, playback, 1) !== null,
  );
  const step = useMemo(
    () => (direction: 1 | -1) => {
      const place = STEPPERS[by](show.songs, player.state.get(), direction);
      if (place) {
        if (by === 'count') {
          player.pause();
        }
        player.seek(place);
      }
    },
    [by, show, player],
  );
  return { hasBefore, hasAfter, step };
}
