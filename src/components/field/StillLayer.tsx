import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { useLive, useSight } from './fieldContext';
import { drawnArea } from './lens';

const UNIT_DP = 16;

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  drawing: { position: 'absolute' },
});

/**
 * Holds what React drew for one lens, and carries it along with the live camera
 * without drawing it again. The inner view undoes the drawn lens and the outer
 * applies the live one, so the two threads never have to agree on a frame.
 */
export function StillLayer({ children }: { children: ReactNode }) {
  const { lens } = useSight();
  const { liveLens } = useLive();
  const toLive = useAnimatedStyle(() => {
    const { originX, originY, stepX } = liveLens.get();
    return {
      transform: [
        { translateX: originX },
        { translateY: originY },
        { scale: Math.abs(stepX) / UNIT_DP },
      ],
    };
  });
  const fromDrawn = {
    transform: [
      { scale: UNIT_DP / Math.abs(lens.stepX) },
      { translateX: -lens.originX },
      { translateY: -lens.originY },
    ],
  };
  return (
    <Animated.View style={[styles.layer, toLive]}>
      <View style={[styles.layer, fromDrawn]}>{children}</View>
    </Animated.View>
  );
}

/** An Svg in a still layer. It uses the view's own coordinates, and reaches past its edges. */
export function StillDrawing({ children }: { children: ReactNode }) {
  const { minX, minY, maxX, maxY } = drawnArea(useSight().viewport);
  const [width, height] = [maxX - minX, maxY - minY];
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${minX} ${minY} ${width} ${height}`}
      style={[styles.drawing, { left: minX, top: minY }]}
    >
      {children}
    </Svg>
  );
}

/** Paths from back to front. One with no data costs nothing, which on a hold is most of them. */
export const strokes = (paths: PathProps[]) =>
  paths.map((path, index) =>
    path.d ? <Path key={index} fill="none" {...path} /> : null,
  );
