import { memo } from 'react';
import { Text } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { makeStyles } from '@/theme/useColors';
import type { Surface } from '@core/drill/surface';

import { useLive, useSight } from './fieldContext';
import { rulerLines } from './rulerLines';

const STRIP_DP = 24;
const NUMBER_DP = 60;

const useStyles = makeStyles(colors => ({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: STRIP_DP,
    backgroundColor: `${colors.offField}ee`,
  },
  pinned: { position: 'absolute' },
  number: {
    width: NUMBER_DP,
    fontSize: 14,
    lineHeight: STRIP_DP,
    fontWeight: '700',
    textAlign: 'center',
    color: colors.ink,
  },
  name: {
    marginLeft: 6,
    fontSize: 11,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    color: colors.muted,
  },
  right: { right: 0 },
  above: { top: 44 },
  below: { bottom: STRIP_DP + 4 },
}));

/** A name that slides along the view's edge with its line. */
const LineName = memo(
  ({
    axis,
    atSteps,
    text,
  }: {
    axis: 'x' | 'y';
    atSteps: number;
    text: string;
  }) => {
    const styles = useStyles();
    const { liveLens } = useLive();
    const placed = useAnimatedStyle(() => {
      const { originX, originY, stepX, stepY } = liveLens.get();
      return axis === 'x'
        ? {
            transform: [
              { translateX: originX + atSteps * stepX - NUMBER_DP / 2 },
            ],
          }
        : { transform: [{ translateY: originY + atSteps * stepY + 3 }] };
    });
    return (
      <Animated.Text
        testID={`${axis}-line-name`}
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.pinned,
          axis === 'x' ? styles.number : styles.name,
          placed,
        ]}
      >
        {text}
      </Animated.Text>
    );
  },
);

/** Yard numbers along the bottom and front-to-back landmarks down the side. One of each is always in view. */
export const Rulers = memo(({ surface }: { surface: Surface }) => {
  const styles = useStyles();
  const { lens, viewport } = useSight();
  const { liveLens } = useLive();
  const { width, height } = viewport;
  const { minY, maxY } = surface.border;

  // The numbers sit by the near sideline while that is in view.
  const strip = useAnimatedStyle(() => {
    const { originY, stepY } = liveLens.get();
    const nearEdge = originY + Math.max(minY * stepY, maxY * stepY);
    const lowest = height - STRIP_DP;
    return {
      transform: [
        {
          translateY:
            nearEdge < height / 2 ? lowest : Math.min(lowest, nearEdge + 18),
        },
      ],
    };
  });

  const across = rulerLines(
    surface.xLines,
    x => lens.originX + x * lens.stepX,
    {
      lengthDp: width,
      leastGapDp: 24,
      anchorSteps: surface.centerX,
    },
  );
  const down = rulerLines(surface.yLines, y => lens.originY + y * lens.stepY, {
    lengthDp: height - STRIP_DP - 14,
    leastGapDp: 16,
    anchorSteps: 0,
  });

  return (
    <>
      {down.map(({ line, beyond }) =>
        beyond ? (
          <Text
            key="beyond"
            testID="y-line-name"
            allowFontScaling={false}
            style={[
              styles.pinned,
              styles.name,
              beyond < 0 ? styles.above : styles.below,
            ]}
          >
            {`${beyond < 0 ? '↑' : '↓'} ${line.name}`}
          </Text>
        ) : (
          <LineName
            key={line.atSteps}
            axis="y"
            atSteps={line.atSteps}
            text={line.name}
          />
        ),
      )}
      <Animated.View style={[styles.strip, strip]}>
        {across.map(({ line, beyond }) =>
          beyond ? (
            <Text
              key="beyond"
              testID="x-line-name"
              allowFontScaling={false}
              style={[styles.pinned, styles.number, beyond > 0 && styles.right]}
            >
              {beyond < 0 ? `← ${line.label}` : `${line.label} →`}
            </Text>
          ) : (
            <LineName
              key={line.atSteps}
              axis="x"
              atSteps={line.atSteps}
              text={line.label}
            />
          ),
        )}
      </Animated.View>
    </>
  );
});
