import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

import { tapped } from '@/components/field/crowd';
import { formFrame } from '@/components/field/frames';
import { cornersOf, project, type Lens } from '@/components/field/lens';
import { useCamera } from '@/components/field/useCamera';
import { useShow } from '@/store/ShowContext';
import { boundsOf } from '@core/drill/geometry';
import type { Performer } from '@core/drill/show';
import type { Bounds, Point } from '@core/drill/surface';
import { locate } from '@core/drill/timing';
import { spotAt } from '@core/drill/track';
import { trackOf } from '@core/drill/unpacking';

import type { CurrentSet } from './usePlayback';
import { useScene } from './useScene';

/** The frame's margin shows about this much beyond it. */
const SPILL_STEPS = 3;
const FOLLOW_DP_PER_YARD = 16;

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
  const { perspective } = useShow();
  const scene = useScene(current);
  const { song, set, setIndex, page } = current;
  const { neighbors, setCounts, songCount } = scene;
  const own = page && trackOf(page.performer, song.sets);

  const form = useMemo(() => {
    const tracks = [
      ...neighbors.map(each => each.track),
      ...(own ? [own] : []),
    ];
    return tracks.length > 0
      ? formFrame(tracks, setIndex, set.counts)
      : song.surface.border;
  }, [neighbors, own, song, set, setIndex]);
  const [framed, setFramed] = useState({ song, frame: form });
  const [following, setFollowing] = useState(false);
  const camera = useCamera(song.surface, perspective, framed.frame);
  if (framed.song !== song && !following) {
    setFramed({ song, frame: form });
  } else if (camera.isFramed && spills(form, framed.frame)) {
    setFramed({
      song,
      frame: boundsOf([...cornersOf(form), ...cornersOf(framed.frame)]),
    });
  }

  const { live, steer } = camera;
  const followed = following ? own : null;
  useAnimatedReaction(
    () => (followed ? songCount.get() : null),
    at => {
      if (followed && at !== null) {
        const now = locate(setCounts, at);
        const { x, y } = spotAt(followed, now.setIndex, now.count);
        steer({ x, y, dpPerYard: live.get().dpPerYard }, true);
      }
    },
    [followed, setCounts, steer],
  );

  const spotNow = (track: Float64Array) => {
    const now = locate(setCounts, songCount.get());
    return spotAt(track, now.setIndex, now.count);
  };

  return {
    following,
    toggleFollowing: () => {
      if (own && !following) {
        camera.jump({
          ...spotNow(own),
          dpPerYard: Math.max(FOLLOW_DP_PER_YARD, live.get().dpPerYard),
        });
      }
      setFollowing(!following);
    },
    field: {
      scene,
      camera,
      detail: 'plain' as const,
      onDrag: () => setFollowing(false),
      onFit: () => {
        setFollowing(false);
        setFramed({ song, frame: form });
        camera.reframe();
      },
      // A student's neighbors have no performer, so a tap that is nearest to one opens nothing.
      onTap: (tap: Point, lens: Lens) => {
        const everybody = own
          ? [{ track: own, performer: page.performer }, ...neighbors]
          : neighbors;
        const targets = everybody.map(({ track, performer }) => ({
          at: project(lens, spotNow(track)),
          performer,
        }));
        const performer = tapped(tap, targets)?.performer;
        if (performer) {
          onOpen(performer);
        }
      },
    },
  };
}
