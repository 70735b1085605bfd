import {
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@core/drill/surface';

import { moveCamera, type Lens } from './lens';
import type { FieldCamera } from './useCamera';

export type FieldHandlers = {
  /** `at` is in dp, as `lens` shows the field at that moment. */
  onTap: (at: Point, lens: Lens) => void;
  /** A double tap, or the Fit button. */
  onFit: () => void;
  onDrag?: () => void;
  /** A quick sideways stroke on a field that has not been moved. 1 is to the left. */
  onFlick?: (step: 1 | -1) => void;
};

const FLICK = { leastDp: 48, withinMs: 450 };

/** Pinch about the fingers, drag, tap and double tap. */
export function useFieldGestures(
  camera: FieldCamera,
  { onTap, onFit, onDrag, onFlick }: FieldHandlers,
) {
  const { live, liveLens, viewport, reach, steer, rest, isFramed } = camera;
  const stroke = useSharedValue({
    canFlick: false,
    startMs: 0,
    from: { x: 0, y: 0, dpPerYard: 1 },
  });

  const pan = usePanGesture({
    minDistance: 6,
    averageTouches: true,
    onActivate: ({ numberOfPointers }) => {
      'worklet';
      stroke.set({
        canFlick: isFramed && numberOfPointers === 1,
        startMs: Date.now(),
        from: live.get(),
      });
      if (onDrag && numberOfPointers === 1) {
        scheduleOnRN(onDrag);
      }
    },
    onUpdate: ({ x, y, changeX, changeY }) => {
      'worklet';
      steer(
        moveCamera(live.get(), viewport, reach, {
          about: { x, y },
          zoom: 1,
          slide: { x: changeX, y: changeY },
        }),
        false,
      );
    },
    onDeactivate: ({ translationX, translationY }) => {
      'worklet';
      const { canFlick, startMs, from } = stroke.get();
      const sideways =
        Math.abs(translationX) >
        Math.max(FLICK.leastDp, 2 * Math.abs(translationY));
      if (
        onFlick &&
        canFlick &&
        sideways &&
        Date.now() - startMs < FLICK.withinMs
      ) {
        live.set(from);
        scheduleOnRN(onFit);
        scheduleOnRN(onFlick, translationX < 0 ? 1 : -1);
      } else {
        scheduleOnRN(rest, live.get());
      }
    },
  });

  const pinch = usePinchGesture({
    onActivate: () => {
      'worklet';
      stroke.set({ ...stroke.get(), canFlick: false });
    },
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      'worklet';
      steer(
        moveCamera(live.get(), viewport, reach, {
          about: { x: focalX, y: focalY },
          zoom: scaleChange,
          slide: { x: 0, y: 0 },
        }),
        false,
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(rest, live.get());
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 220,
    maxDistance: 24,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onFit);
    },
  });

  const tap = useTapGesture({
    maxDistance: 8,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onTap, { x, y }, liveLens.get());
    },
  });

  return useSimultaneousGestures(
    pan,
    pinch,
    useExclusiveGestures(doubleTap, tap),
  );
}
