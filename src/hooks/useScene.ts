import { useMemo } from 'react';

import { lastRestyle, nearestTo, neighborsOf } from '@/components/field/crowd';
import type { SceneProps } from '@/components/field/FieldScene';
import { useShow } from '@/store/ShowContext';
import { trackOf } from '@core/drill/unpacking';

import { usePlayback, type CurrentSet } from './usePlayback';
import { useSettings } from './useSettings';

export type Scene = Omit<SceneProps, 'camera' | 'detail' | 'children'>;

/** What there is to draw on the current set, under the active view. */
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
  const styledAt = usePlayback(playback =>
    lastRestyle(restyled, player.songCountOf(playback)),
  );
  const count = usePlayback(({ scrubbing, motion, ...place }) =>
    scrubbing ? 'scrubbing' : motion ? 'playing' : place.count,
  );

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
    setCounts: player.timelines[songIndex].setCounts,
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
