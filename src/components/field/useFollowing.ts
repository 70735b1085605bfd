import { useEffect } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

import type { Track } from '@core/drill/track';

import { spotAtSongCount } from './crowd';
import type { LiveField } from './fieldContext';
import type { CameraRig } from './useCamera';

const LEAST_DP_PER_YARD = 16;

/** Closes in on a performer, and keeps them in the middle of the view. */
export function useFollowing(
  rig: CameraRig,
  followed: Track | null,
  { setCounts, songCount }: Omit<LiveField, 'liveLens'>,
) {
  const { live, steer, rest } = rig;
  useEffect(() => {
    if (followed) {
      const dpPerYard = Math.max(LEAST_DP_PER_YARD, live.get().dpPerYard);
      const closer = {
        ...spotAtSongCount(followed, setCounts, songCount.get()),
        dpPerYard,
      };
      live.set(closer);
      rest(closer);
    }
  }, [followed, setCounts, songCount, live, rest]);

  useAnimatedReaction(
    () => followed && spotAtSongCount(followed, setCounts, songCount.get()),
    spot => {
      if (spot) {
        steer({ x: spot.x, y: spot.y, dpPerYard: live.get().dpPerYard }, true);
      }
    },
  );
}
