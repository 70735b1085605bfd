import { useCallback, useLayoutEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
} from 'react-native-reanimated';

import { shownTime, type Motion } from '@/services/player/clock';
import type { Player } from '@/services/player/Player';
import { clamp } from '@core/drill/geometry';
import { songCountAt } from '@core/drill/timing';

/** A correction from the music that is smaller than this is marched off, not jumped. */
const EASED_WITHIN_MS = 400;

/** Carries the player's place to the UI thread, and moves it there on each frame while playing. */
export function useSongCount(player: Player) {
  const songCount = useSharedValue(player.songCountOf(player.state.get()));
  const landingsMs = useSharedValue<number[]>([]);
  const run = useSharedValue<{ motion: Motion; lastCount: number } | null>(
    null,
  );
  const shownMs = useSharedValue(NaN);

  const onFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const current = run.get();
      if (current) {
        const dueMs = shownTime(current.motion, Date.now());
        const lastMs = shownMs.get();
        const mostMs =
          lastMs + (timeSincePreviousFrame ?? 0) * current.motion.speed * 3;
        shownMs.set(
          Math.abs(dueMs - lastMs) < EASED_WITHIN_MS
            ? clamp(dueMs, lastMs, mostMs)
            : dueMs,
        );
        songCount.set(
          Math.min(
            current.lastCount,
            songCountAt(landingsMs.get(), shownMs.get()),
          ),
        );
      }
    },
    [run, shownMs, songCount, landingsMs],
  );
  const frames = useFrameCallback(onFrame, false);

  useLayoutEffect(() => {
    let sentSong = -1;
    function send() {
      const playback = player.state.get();
      const { motion, songIndex, loop, scrubbing } = playback;
      const { setCounts } = player.timelines[songIndex];
      if (songIndex !== sentSong) {
        sentSong = songIndex;
        landingsMs.set(player.timelines[songIndex].landingsMs);
      }
      run.set(
        motion && {
          motion,
          lastCount: setCounts[loop?.lastSet ?? setCounts.length - 1],
        },
      );
      const wasRunning = frames.isActive;
      if (wasRunning !== (motion !== null)) {
        shownMs.set(NaN);
        frames.setActive(motion !== null);
      }
      // While a finger scrubs, it moves the count itself, ahead of the player.
      // But the frames that ran before the player heard of it have written over its first touch.
      if (!motion && (!scrubbing || wasRunning)) {
        songCount.set(player.songCountOf(playback));
      }
    }
    send();
    // React hears of a change first, so that a page's dots are drawn once, with its camera.
    return player.state.subscribe(() => void Promise.resolve().then(send));
  }, [player, frames, landingsMs, run, shownMs, songCount]);

  return songCount;
}
