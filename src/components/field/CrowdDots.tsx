import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { useColors } from '@/theme/useColors';
import { clamp } from '@core/drill/geometry';
import { locate } from '@core/drill/timing';
import { spotAt, type Track } from '@core/drill/track';

import type { Neighbor } from './crowd';
import { byColor, visibleOn } from './dotColors';
import { useLive } from './fieldContext';
import type { Lens } from './lens';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Path data is in tenths of a dp, since whole numbers are much quicker to write and to read. */
const TENTHS = 10;

/** A dot grows with the zoom, within what is legible. */
export function dotSizeDp(lens: Lens, scale: number): number {
  'worklet';
  return clamp(Math.abs(lens.stepX) * 1.3, 5, 10) * scale;
}

const DotsOfColor = memo(
  ({
    tracks,
    color,
    scale,
  }: {
    tracks: Track[];
    color: string;
    scale: number;
  }) => {
    const { liveLens, songCount, setCounts } = useLive();
    const drawn = useAnimatedProps(() => {
      const lens = liveLens.get();
      const { setIndex, count } = locate(setCounts, songCount.get());
      const sizeDp = dotSizeDp(lens, scale);
      let d = '';
      for (let index = 0; index < tracks.length; index++) {
        const spot = spotAt(tracks[index], setIndex, count);
        const x = lens.originX + spot.x * lens.stepX;
        const y = lens.originY + spot.y * lens.stepY;
        if (
          x > -sizeDp &&
          y > -sizeDp &&
          x < lens.width + sizeDp &&
          y < lens.height + sizeDp
        ) {
          d +=
            'M' + Math.round(x * TENTHS) + ' ' + Math.round(y * TENTHS) + 'h1';
        }
      }
      return { d, strokeWidth: sizeDp * TENTHS };
    });
    return <AnimatedPath animatedProps={drawn} stroke={color} />;
  },
);

type Props = { neighbors: Neighbor[]; scale: number };

/** Everybody's dots, as one path for each color that is built on the UI thread. React takes no part in a frame. */
export const CrowdDots = memo(({ neighbors, scale }: Props) => {
  const { turf } = useColors();
  const groups = useMemo(
    () =>
      byColor(neighbors).map(group => ({
        color: visibleOn(turf, group[0].color),
        tracks: group.map(each => each.track),
      })),
    [neighbors, turf],
  );
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G
        testID="dots"
        transform={`scale(${1 / TENTHS})`}
        strokeLinecap="round"
        fill="none"
      >
        {groups.map((group, index) => (
          <DotsOfColor key={index} {...group} scale={scale} />
        ))}
      </G>
    </Svg>
  );
});
