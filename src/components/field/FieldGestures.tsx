import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@core/drill/surface';

import { moveCamera, type Lens } from './lens';
import type { CameraRig } from './useCamera';
import { useDoubleTap } from './useDoubleTap';

/** Each must be a function that lasts, or the gestures are set up again at every drawing. */
export type FieldHandlers = {
  /** `at` is in dp, as `lens` shows the field at that moment. */
  onTap: (at: Point, lens: Lens) => void;
  /** A double tap. */
  onFit: () => void;
  onDrag: () => void;
  /** A quick sideways stroke on a field that has not been moved. 1 is to the left. */
  onFlick?: (step: 1 | -1) => void;
};

const FLICK = { leastDp: 48, withinMs: 450 };

/** Lies over a field, and takes a pinch about the fingers, a drag, a tap and a double tap. */
export const FieldGestures = memo(
  ({
    rig,
    onTap,
    onFit,
    onDrag,
    onFlick,
  }: FieldHandlers & { rig: CameraRig }) => {
    const { live, liveLens, liveStance, steer, rest } = rig;
    const stroke = useSharedValue({
      canFlick: false,
      startMs: 0,
      from: { x: 0, y: 0, dpPerYard: 1 },
    });

    const move = (about: Point, zoom: number, slide: Point) => {
      'worklet';
      const { viewport, reach } = liveStance.get();
      steer(
        moveCamera(live.get(), viewport, reach, { about, zoom, slide }),
        false,
      );
    };

    const pan = usePanGesture({
      minDistance: 6,
      averageTouches: true,
      onActivate: ({ numberOfPointers }) => {
        'worklet';
        stroke.set({
          canFlick: liveStance.get().isFramed && numberOfPointers === 1,
          startMs: Date.now(),
          from: live.get(),
        });
        if (numberOfPointers === 1) {
          scheduleOnRN(onDrag);
        }
      },
      onUpdate: ({ x, y, changeX, changeY }) => {
        'worklet';
        move({ x, y }, 1, { x: changeX, y: changeY });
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
        move({ x: focalX, y: focalY }, scaleChange, { x: 0, y: 0 });
      },
      onDeactivate: () => {
        'worklet';
        scheduleOnRN(rest, live.get());
      },
    });

    const onAnyTap = useDoubleTap(onTap, onFit);
    const tap = useTapGesture({
      maxDistance: 8,
      onActivate: ({ x, y }) => {
        'worklet';
        scheduleOnRN(onAnyTap, { x, y }, liveLens.get());
      },
    });

    const gesture = useCompetingGestures(
      useSimultaneousGestures(pan, pinch),
      tap,
    );
    return (
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    );
  },
);
