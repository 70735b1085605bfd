import { useMemo } from 'react';

import { pageFrame } from '@/components/field/frames';
import { atLeast, cornersOf } from '@/components/field/lens';
import type { Stroke } from '@core/contract/notes';
import { boundsOf } from '@core/drill/geometry';

import { useCurrentSet } from './usePlayback';
import { useOnDot, useScene } from './useScene';

const LEAST_STEPS = 24;

/** The field with everybody on the current set's dots, framed on the performer and on these strokes. */
export function useSnapshot(strokes: Stroke[]) {
  const current = useCurrentSet();
  const { song, page } = current;
  const scene = useOnDot(useScene(current));
  const frame = useMemo(() => {
    const around = page
      ? atLeast(pageFrame(song.surface, page, true), LEAST_STEPS)
      : song.surface.border;
    return boundsOf([
      ...cornersOf(around),
      ...strokes.flatMap(stroke => stroke.points.map(([x, y]) => ({ x, y }))),
    ]);
  }, [song, page, strokes]);
  return { frame, scene };
}
