import { useLayoutEffect, useMemo, useState } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useSteady } from '@/hooks/useSteady';
import type { Perspective } from '@core/contract/settings';
import { boundsOf } from '@core/drill/geometry';
import type { Bounds, Surface } from '@core/drill/surface';

import {
  cameraFraming,
  cornersOf,
  lensOf,
  outruns,
  viewportOf,
  type Camera,
} from './lens';

export type Shot = {
  width: number;
  height: number;
  surface: Surface;
  perspective: Perspective;
  frame: Bounds;
  /** What is being looked at. A new one brings the camera back to the frame. */
  subject: unknown;
};

/** Where the user has taken the camera. Fingers are still down while it is not `settled`. */
type Moved = { subject: unknown; camera: Camera; settled: boolean };

/**
 * The view of a field. It shows the frame until the user moves it. Moves happen
 * on the UI thread, in `liveLens`; React draws for `lens`, and draws again only
 * when a move ends or outruns what was drawn.
 */
export function useCamera({
  width,
  height,
  surface,
  perspective,
  frame,
  subject,
}: Shot) {
  const [lastMoved, setMoved] = useState<Moved | null>(null);
  const moved = lastMoved?.subject === subject ? lastMoved : null;
  const isFramed = moved === null;

  const viewport = useMemo(
    () => viewportOf({ width, height }, surface, perspective),
    [width, height, surface, perspective],
  );
  const framing = useMemo(
    () => cameraFraming(frame, viewport),
    [frame, viewport],
  );
  const stance = useMemo(() => {
    const all = boundsOf([...cornersOf(surface.border), ...cornersOf(frame)]);
    const reach = {
      ...all,
      leastDpPerYard: cameraFraming(all, viewport).dpPerYard * 0.8,
    };
    return { viewport, reach, isFramed };
  }, [surface, frame, viewport, isFramed]);

  const camera = moved?.camera ?? framing;
  const live = useSharedValue(camera);
  const drawn = useSharedValue(camera);
  const liveStance = useSharedValue(stance);
  const liveLens = useDerivedValue(() =>
    lensOf(live.get(), liveStance.get().viewport),
  );
  useLayoutEffect(() => {
    liveStance.set(stance);
    if (stance.isFramed) {
      live.set(framing);
      drawn.set(framing);
    }
  }, [stance, framing, liveStance, live, drawn]);

  const redraw = useSteady((to: Camera, settled: boolean) =>
    setMoved({ subject, camera: to, settled }),
  );
  const rig = useMemo(
    () => ({
      live,
      liveLens,
      liveStance,
      /** Moves the camera from the UI thread. */
      steer: (to: Camera, settled: boolean) => {
        'worklet';
        live.set(to);
        if (outruns(to, drawn.get(), liveStance.get().viewport)) {
          // Fingers that are pulling back will go on, so the field is drawn from a little further off.
          const pullingBack = !settled && to.dpPerYard < drawn.get().dpPerYard;
          const ahead = pullingBack
            ? { ...to, dpPerYard: to.dpPerYard * 0.7 }
            : to;
          drawn.set(ahead);
          scheduleOnRN(redraw, ahead, settled);
        }
      },
      /** Draws for where a move has ended. */
      rest: (at: Camera) => {
        drawn.set(at);
        redraw(at, true);
      },
      reframe: () => setMoved(null),
    }),
    [live, liveLens, liveStance, drawn, redraw],
  );

  const settled = moved?.settled ?? true;
  return useMemo(
    () => ({
      viewport,
      lens: lensOf(camera, viewport),
      isFramed,
      settled,
      rig,
    }),
    [camera, viewport, isFramed, settled, rig],
  );
}
export type FieldCamera = ReturnType<typeof useCamera>;
/** The part of a camera that lasts from one drawing to the next. */
export type CameraRig = FieldCamera['rig'];
