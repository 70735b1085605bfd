import { useMemo } from 'react';

import { spotAtSongCount, tapped } from '@/components/field/crowd';
import { pageFrame } from '@/components/field/frames';
import { project, type Lens } from '@/components/field/lens';
import { useShow } from '@/store/ShowContext';
import type { Point } from '@core/drill/surface';

import type { CurrentSet } from './usePlayback';
import { useOnDot, useScene } from './useScene';

/** A field framed on one page's paths. A tap goes to a count of the path, or opens a neighbor's page. */
export function usePageField(current: CurrentSet, detail: 'book' | 'move') {
  const { player, pick } = useShow();
  const { song, songIndex, setIndex, page } = current;
  const live = useScene(current);
  const still = useOnDot(live);
  // A page of the book that rests on its dot stays there wherever the show goes.
  const scene = detail === 'book' && live.count === still.count ? still : live;
  const frame = useMemo(
    () =>
      page
        ? pageFrame(song.surface, page, detail === 'book')
        : song.surface.border,
    [song, page, detail],
  );

  function onTap(tap: Point, lens: Lens) {
    const now = scene.songCount.get();
    const counts = (page?.move.spots ?? []).map((spot, count) => ({
      at: project(lens, spot),
      open: () => {
        player.pause();
        player.seek({ songIndex, setIndex, count });
      },
    }));
    const neighbors = scene.neighbors.map(({ track, performer }) => ({
      at: project(lens, spotAtSongCount(track, scene.setCounts, now)),
      open: () => performer && pick?.(performer),
    }));
    // Where a hold ends the move, the dot means the set and not the count of getting there.
    tapped(tap, [...counts.slice(-1), ...counts, ...neighbors])?.open();
  }

  return { scene, frame, subject: page, detail, onTap };
}
