import { useEffect, useMemo, useRef } from 'react';

import { placeOf, type Bookmark } from '@/services/drill/bookmarks';
import type { OpenShow } from '@/services/drill/copy';
import { systemClock } from '@/services/player/clock';
import { Player, type Playback } from '@/services/player/Player';
import { useApp } from '@/store/AppContext';
import { useWorkspace } from '@/store/WorkspaceContext';
import { showBanner } from '@/utils/banner';

import { useAppState } from './useAppState';

type Rehearsal = { show: OpenShow; playback: Playback };

/** Goes on in a new copy of the show as the old one was going, with its loop if those sets are still there. */
function carryOn(player: Player, show: OpenShow, old: Rehearsal): void {
  const { songIndex, speed, loop, motion } = old.playback;
  const { sets } = show.songs[player.state.get().songIndex];
  const [firstSet, lastSet] = (loop ? [loop.firstSet, loop.lastSet] : []).map(
    index =>
      sets.findIndex(
        set => set.id === old.show.songs[songIndex].sets[index].id,
      ),
  );
  player.setSpeed(speed);
  if (firstSet >= 0 && lastSet >= firstSet) {
    player.setLoop({ firstSet, lastSet });
  }
  if (motion) {
    player.play();
  }
}

/** The player of an open show. A newer copy can arrive in the middle of a rehearsal, and takes over from there. */
export function usePlayer(show: OpenShow, bookmark: Bookmark | null): Player {
  const { music } = useApp().device;
  const { settings } = useWorkspace();
  const before = useRef<Rehearsal>(null);

  const player = useMemo(() => {
    const audioOffsetMs = () =>
      settings.current.get().preferences.audioOffsetMs;
    return new Player(
      { show, music, clock: systemClock, audioOffsetMs },
      placeOf(show.songs, bookmark),
    );
  }, [show, bookmark, music, settings]);

  useEffect(() => {
    player.cueSoon();
    if (before.current) {
      carryOn(player, show, before.current);
      showBanner('This show was just updated');
    }
    return () => {
      before.current = { show, playback: player.state.get() };
      player.release();
    };
  }, [player, show]);
  useAppState('background', () => player.pause());
  return player;
}
