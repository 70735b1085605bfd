import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Perspective } from '@core/contract/settings';
import { boundsOf } from '@core/drill/geometry';
import type { Bounds, Surface } from '@core/drill/surface';

import {
  cameraFraming,
  cornersOf,
  lensOf,
  moveCamera,
  OVERSCAN,
  viewportOf,
  type Camera,
} from './lens';

/** How far a still layer may be stretched before it is drawn again. */
const MOST_STRETCH = 2;

/** Where the user has taken the camera since this frame was set. */
type Moved = { frame: Bounds; camera: Camera; settled: boolean };

/**
 * The view of a field. It shows `frame` until the user moves it. Moves happen on
 * the UI thread, in `liveLens`; React draws for `lens`, and draws again only when
 * a move ends or outruns what was drawn.
 */
export function useCamera(
  surface: Surface,
  perspective: Perspective,
  frame: Bounds,
) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [lastMoved, setMoved] = useState<Moved | null>(null);
  const moved = lastMoved?.frame === frame ? lastMoved : null;

  const viewport = useMemo(
    () => viewportOf(size, surface, perspective),
    [size, surface, perspective],
  );
  const framing = useMemo(
    () => cameraFraming(frame, viewport),
    [frame, viewport],
  );
  const reach = useMemo(() => {
    const all = boundsOf([...cornersOf(surface.border), ...cornersOf(frame)]);
    return {
      ...all,
      leastDpPerYard: cameraFraming(all, viewport).dpPerYard * 0.8,
    };
  }, [surface, frame, viewport]);

  const camera = moved?.camera ?? framing;
  const live = useSharedValue(camera);
  const drawn = useSharedValue(camera);
  const liveLens = useDerivedValue(() => lensOf(live.get(), viewport));
  const isFramed = moved === null;
  useLayoutEffect(() => {
    if (isFramed) {
      live.set(framing);
      drawn.set(framing);
    }
  }, [isFramed, framing, live, drawn]);

  const redraw = useCallback(
    (to: Camera, settled: boolean) => setMoved({ frame, camera: to, settled }),
    [frame],
  );

  /** Moves the camera from the UI thread. Fingers are still down while it is not `settled`. */
  const steer = useCallback(
    (to: Camera, settled: boolean) => {
      'worklet';
      live.set(to);
      const from = drawn.get();
      const stretch = to.dpPerYard / from.dpPerYard;
      const right =
        ((to.x - from.x) * viewport.yardsRight * from.dpPerYard) /
        viewport.width;
      const down =
        ((to.y - from.y) * viewport.yardsDown * from.dpPerYard) /
        viewport.height;
      const farthestEdge =
        Math.max(Math.abs(right), Math.abs(down)) + 0.5 / stretch;
      if (stretch > MOST_STRETCH || farthestEdge > 0.5 + OVERSCAN) {
        drawn.set(to);
        scheduleOnRN(redraw, to, settled);
      }
    },
    [live, drawn, viewport, redraw],
  );

  const settled = moved?.settled ?? true;
  return useMemo(() => {
    function rest(at: Camera) {
      drawn.set(at);
      redraw(at, true);
    }
    function jump(to: Camera) {
      live.set(to);
      rest(to);
    }
    const middle = { x: viewport.width / 2, y: viewport.height / 2 };
    return {
      viewport,
      reach,
      lens: lensOf(camera, viewport),
      live,
      liveLens,
      isFramed,
      settled,
      steer,
      /** Draws for where a move has ended. */
      rest,
      jump,
      zoomBy: (zoom: number) =>
        jump(
          moveCamera(live.get(), viewport, reach, {
            about: middle,
            zoom,
            slide: { x: 0, y: 0 },
          }),
        ),
      reframe: () => setMoved(null),
      onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        // A screen that is covered measures nothing in a browser.
        if (
          layout.width > 0 &&
          (layout.width !== viewport.width || layout.height !== viewport.height)
        ) {
          setSize({ width: layout.width, height: layout.height });
        }
      },
    };
  }, [
    camera,
    viewport,
    reach,
    live,
    drawn,
    liveLens,
    isFramed,
    settled,
    steer,
    redraw,
  ]);
}
export type FieldCamera = ReturnType<typeof useCamera>;
