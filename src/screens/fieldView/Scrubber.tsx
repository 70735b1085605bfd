import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlayback } from '@/hooks/usePlayback';
import { useShow } from '@/store/ShowContext';
import { corner, size } from '@/theme/theme';
import { makeStyles, useColors } from '@/theme/useColors';
import { clamp } from '@core/drill/geometry';
import { stepOffCount } from '@core/drill/timing';

const THUMB_DP = 10;
/** The field follows the finger on every frame. The words follow as fast as they can be read. */
const READOUT_EVERY_MS = 100;

const useStyles = makeStyles(colors => ({
  scrubber: { flex: 1, height: size.control },
  track: { position: 'absolute' },
  thumb: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    width: THUMB_DP,
    borderRadius: corner.round,
    backgroundColor: colors.accent,
  },
}));

/** The song from end to end, with a tick for each set and the loop shaded. */
export function Scrubber({ songIndex }: { songIndex: number }) {
  const styles = useStyles();
  const colors = useColors();
  const { player, songCount } = useShow();
  const loop = usePlayback(playback => playback.loop);
  const [width, setWidth] = useState(0);
  const toldAtMs = useSharedValue(0);
  const heldX = useSharedValue<number | null>(null);
  const { setCounts } = player.timelines[songIndex];
  const lastCount = setCounts[setCounts.length - 1];
  const dpPerCount = Math.max(1, width - THUMB_DP) / Math.max(1, lastCount);
  const xOf = (count: number) => THUMB_DP / 2 + count * dpPerCount;
  const tell = (count: number, released: boolean) =>
    player.scrub(count, released);

  const follow = (x: number, released: boolean) => {
    'worklet';
    const count = clamp((x - THUMB_DP / 2) / dpPerCount, 0, lastCount);
    heldX.set(released ? null : x);
    songCount.set(count);
    if (released || Date.now() - toldAtMs.get() >= READOUT_EVERY_MS) {
      toldAtMs.set(released ? 0 : Date.now());
      scheduleOnRN(tell, count, released);
    }
  };
  const drag = usePanGesture({
    testID: 'scrub',
    minDistance: 0,
    onBegin: ({ x }) => {
      'worklet';
      follow(x, false);
    },
    onUpdate: ({ x }) => {
      'worklet';
      follow(x, false);
    },
    // A touch that is canceled, or on iOS a tap, ends with no finger to give it a place.
    onFinalize: () => {
      'worklet';
      const x = heldX.get();
      if (x !== null) {
        follow(x, true);
      }
    },
  });
  const thumb = useAnimatedStyle(() => ({
    transform: [{ translateX: songCount.get() * dpPerCount }],
  }));
  const loopStart = loop && xOf(stepOffCount(setCounts, loop.firstSet));

  return (
    <GestureDetector gesture={drag}>
      <View
        testID="scrubber"
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <Svg
          width={width}
          height={size.control}
          style={styles.track}
          aria-hidden
        >
          <Rect
            x={0.5}
            y={12}
            width={Math.max(0, width - 1)}
            height={24}
            rx={corner.sm}
            fill={colors.panel}
            stroke={colors.outline}
          />
          {loop && (
            <Path
              testID="loop"
              d={`M${loopStart} 12H${xOf(setCounts[loop.lastSet])}v24H${loopStart}Z`}
              fill={colors.accentWash}
              stroke={colors.accent}
              strokeWidth={2}
            />
          )}
          <Path
            d={setCounts
              .map(count => `M${xOf(count).toFixed(1)} 18v12`)
              .join('')}
            stroke={colors.controlOutline}
          />
        </Svg>
        <Animated.View style={[styles.thumb, thumb]} />
      </View>
    </GestureDetector>
  );
}
