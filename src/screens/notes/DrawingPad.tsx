import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { unproject, type Lens } from '@/components/field/lens';
import { LIMITS } from '@core/contract/limits';
import type { Stroke } from '@core/contract/notes';
import { distance } from '@core/drill/geometry';
import type { Point } from '@core/drill/surface';

import { StrokePath } from './Diagram';

type Props = {
  lens: Lens;
  pen: Omit<Stroke, 'points'>;
  onStroke: (stroke: Stroke) => void;
};

const LEAST_GAP_DP = 3;

/** Turns a finger's travel into strokes on the surface. */
function useStroke({ lens, pen, onStroke }: Props) {
  const touched = useRef<Point[]>([]);
  const [stroke, setStroke] = useState<Stroke | null>(null);

  const strokeSoFar = (): Stroke => ({
    ...pen,
    points: touched.current.map(point => {
      const { x, y } = unproject(lens, point);
      return [Math.round(x * 100) / 100, Math.round(y * 100) / 100];
    }),
  });

  function extend({ x, y }: Point) {
    const last = touched.current.at(-1);
    if (last && touched.current.length === LIMITS.pointsPerStroke) {
      onStroke(strokeSoFar());
      touched.current = [last];
    }
    if (!last || distance(last, { x, y }) >= LEAST_GAP_DP) {
      touched.current.push({ x, y });
      setStroke(strokeSoFar());
    }
  }

  function lift() {
    if (touched.current.length > 0) {
      onStroke(strokeSoFar());
    }
    touched.current = [];
    setStroke(null);
  }

  const gesture: PanGestureConfig = {
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: extend,
    onUpdate: extend,
    onFinalize: lift,
  };
  return { stroke, gesture };
}

export function DrawingPad(props: Props) {
  const { stroke, gesture } = useStroke(props);
  const draw = usePanGesture(gesture);
  return (
    <GestureDetector gesture={draw}>
      <View
        testID="drawing-pad"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" aria-hidden>
          {stroke && <StrokePath stroke={stroke} lens={props.lens} />}
        </Svg>
      </View>
    </GestureDetector>
  );
}
