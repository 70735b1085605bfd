import { useLayoutEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { lastRestyle, nearestTo, neighborsOf } from '@/components/field/crowd';
import type { SceneProps } from '@/components/field/FieldScene';
import { useShow } from '@/store/ShowContext';
import type { Place } from '@core/drill/show';
import { trackOf } from '@core/drill/unpacking';

import { usePlayback, type CurrentSet } from './usePlayback';
import { useSettings } from './useSettings';

export type Scene = Omit<SceneProps, 'camera' | 'detail' | 'children'>;

/** What there is to draw on a set, under the active view. */
export function useScene({
  song,
  songIndex,
  set,
  setIndex,
  page,
}: CurrentSet): Scene {
  const { show, player, songCount } = useShow();
  const { view, preferences } = useSettings();
  const own = page?.performer;
  const backdrop = show.backdrops[songIndex];

  const restyled = useMemo(
    () =>
      [...song.performers, ...backdrop].filter(dot => dot.restyles.length > 0),
    [song, backdrop],
  );
  const { setCounts } = player.timelines[songIndex];
  const isHere = (place: Place) =>
    place.songIndex === songIndex && place.setIndex === setIndex;
  const styledAt = usePlayback(playback =>
    lastRestyle(
      restyled,
      playback.scrubbing || isHere(playback)
        ? player.songCountOf(playback)
        : setCounts[setIndex],
    ),
  );
  const count = usePlayback((playback): Scene['count'] => {
    if (playback.scrubbing) {
      return 'scrubbing';
    }
    if (!isHere(playback)) {
      return set.counts;
    }
    return playback.motion ? 'playing' : playback.count;
  });

  const allowed = useMemo(
    () => neighborsOf(song, backdrop, own, view, styledAt),
    [song, backdrop, own, view, styledAt],
  );
  const neighbors = useMemo(
    () =>
      own && view.neighbors === 'nearest'
        ? nearestTo(
            trackOf(own, song.sets),
            allowed,
            setIndex,
            set.counts,
            view.nearestN,
          )
        : allowed,
    [allowed, own, view, song, set, setIndex],
  );

  return {
    song,
    setCounts,
    songCount,
    setIndex,
    count,
    page,
    neighbors,
    view,
    gridLines: preferences.gridLines,
    mediaUris: show.mediaUris,
  };
}

/** The same scene with everybody standing on the set's dots. */
export function useOnDot(scene: Scene): Scene {
  const dotCount = scene.setCounts[scene.setIndex];
  const songCount = useSharedValue(dotCount);
  useLayoutEffect(() => songCount.set(dotCount), [songCount, dotCount]);
  return { ...scene, songCount, count: scene.song.sets[scene.setIndex].counts };
}
