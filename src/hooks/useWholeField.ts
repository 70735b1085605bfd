import { useCallback, useMemo, useRef, useState } from 'react';

import type { FieldControls } from '@/components/drill/FieldStage';
import { spotAtSongCount, tapped } from '@/components/field/crowd';
import { formFrame } from '@/components/field/frames';
import { cornersOf, project, type Lens } from '@/components/field/lens';
import { boundsOf } from '@core/drill/geometry';
import type { Performer } from '@core/drill/show';
import type { Bounds, Point } from '@core/drill/surface';
import { trackOf } from '@core/drill/unpacking';

import type { CurrentSet } from './usePlayback';
import { useScene } from './useScene';

/** The frame's margin shows about this much beyond it. */
const SPILL_STEPS = 3;

const spills = (form: Bounds, frame: Bounds) =>
  Math.max(
    frame.minX - form.minX,
    form.maxX - frame.maxX,
    frame.minY - form.minY,
    form.maxY - frame.maxY,
  ) > SPILL_STEPS;

/** A field framed on everybody. The frame widens when the form outgrows it, and otherwise holds still. */
export function useWholeField(
  current: CurrentSet,
  onOpen: (performer: Performer) => void,
) {
  const scene = useScene(current);
  const { song, set, setIndex, page } = current;
  const { neighbors, setCounts, songCount } = scene;
  const own = page && trackOf(page.performer, song.sets);

  const scrubbing = scene.count === 'scrubbing';
  const form = useMemo(() => {
    const tracks = [
      ...neighbors.map(each => each.track),
      ...(own ? [own] : []),
    ];
    // The screen is not drawn again during a scrub, so its frame must hold the whole song.
    const move = [1, 0.5, 0].map(
      share => setCounts[setIndex] - set.counts * share,
    );
    return tracks.length > 0
      ? formFrame(tracks, setCounts, scrubbing ? setCounts : move)
      : song.surface.border;
  }, [neighbors, own, song, set, setIndex, setCounts, scrubbing]);
  const [framed, setFramed] = useState({ song, frame: form });
  const [following, setFollowing] = useState(false);
  const controls = useRef<FieldControls>(null);
  if (framed.song !== song) {
    setFramed({ song, frame: form });
  } else if (spills(form, framed.frame)) {
    setFramed({
      song,
      frame: boundsOf([...cornersOf(form), ...cornersOf(framed.frame)]),
    });
  }

  // A student's neighbors have no performer, so a tap that is nearest to one opens nothing.
  function onTap(tap: Point, lens: Lens) {
    const now = songCount.get();
    const everybody = own
      ? [{ track: own, performer: page.performer }, ...neighbors]
      : neighbors;
    const targets = everybody.map(({ track, performer }) => ({
      at: project(lens, spotAtSongCount(track, setCounts, now)),
      performer,
    }));
    const performer = tapped(tap, targets)?.performer;
    if (performer) {
      onOpen(performer);
    }
  }

  return {
    following,
    toggleFollowing: useCallback(() => setFollowing(was => !was), []),
    field: {
      scene,
      frame: framed.frame,
      subject: song.exportId,
      controls,
      followed: following ? own : null,
      detail: 'plain' as const,
      onTap,
      onDrag: () => setFollowing(false),
      onFit: () => {
        setFollowing(false);
        setFramed({ song, frame: form });
      },
    },
  };
}
