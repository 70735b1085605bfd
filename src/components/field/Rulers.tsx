import { memo } from 'react';
import { Text } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { makeStyles, useColors } from '@/theme/useColors';
import type { Surface } from '@core/drill/surface';

import { useLive, useSight } from './fieldContext';
import {
  NAME_FONT_DP,
  NAME_HEIGHT_DP,
  type LandmarkName,
} from './landmarkNames';
import { RULER_DP } from './lens';
import { rulerLines } from './rulerLines';

const NUMBER_DP = 60;

const useStyles = makeStyles(colors => ({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: RULER_DP,
  },
  pinned: { position: 'absolute' },
  number: {
    width: NUMBER_DP,
    fontSize: 14,
    lineHeight: RULER_DP,
    fontWeight: '700',
    textAlign: 'center',
    color: colors.ink,
  },
  name: {
    marginHorizontal: 3,
    paddingHorizontal: 3,
    lineHeight: NAME_HEIGHT_DP,
    backgroundColor: `${colors.turf}cc`,
    fontSize: NAME_FONT_DP,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    color: colors.muted,
  },
  right: { right: 0 },
  atTop: { top: 44 },
  atBottom: { bottom: RULER_DP + 4 },
}));

type LineNameProps = {
  axis: 'x' | 'y';
  atSteps: number;
  text: string;
  onRight?: boolean;
  dropDp?: number;
};

/** A name that slides along the view's edge with its line. */
const LineName = memo(
  ({ axis, atSteps, text, onRight, dropDp = 0 }: LineNameProps) => {
    const styles = useStyles();
    const { liveLens } = useLive();
    const placed = useAnimatedStyle(() => {
      const { originX, originY, stepX, stepY, width } = liveLens.get();
      const x = originX + atSteps * stepX;
      // Half of 35 would read as 3 or 5.
      const whole = x >= 8 && x <= width - 8;
      return axis === 'x'
        ? {
            transform: [{ translateX: whole ? x - NUMBER_DP / 2 : -NUMBER_DP }],
          }
        : {
            transform: [
              {
                translateY:
                  originY + atSteps * stepY + dropDp - NAME_HEIGHT_DP / 2,
              },
            ],
          };
    });
    return (
      <Animated.Text
        testID={`${axis}-line-name`}
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.pinned,
          axis === 'x' ? styles.number : styles.name,
          onRight && styles.right,

          placed,
        ]}
      >
        {text}
      </Animated.Text>
    );
  },
);

/** Front-to-back landmarks down one edge. With none in view, an arrow points to the nearest. */
export const LandmarkRuler = memo(({ names }: { names: LandmarkName[] }) => {
  const styles = useStyles();
  return names.map(({ line, beyond, onRight, dropDp }) =>
    beyond ? (
      <Text
        key="beyond"
        testID="y-line-name"
        allowFontScaling={false}
        style={[
          styles.pinned,
          styles.name,
          beyond < 0 ? styles.atTop : styles.atBottom,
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
        onRight={onRight}
        dropDp={dropDp}
      />
    ),
  );
});

/** Yard numbers, by the near sideline while that is in view and otherwise along the bottom. */
export const NumberRuler = memo(({ surface }: { surface: Surface }) => {
  const styles = useStyles();
  const { lens, viewport } = useSight();
  const { liveLens } = useLive();

  const { minY, maxY } = surface.border;
  const { offField } = useColors();

  const strip = useAnimatedStyle(() => {
    const { originY, stepY, height } = liveLens.get();
    const nearEdge = originY + Math.max(minY * stepY, maxY * stepY);
    const lowest = height - RULER_DP;
    const translateY =
      nearEdge < height / 2 ? lowest : Math.min(lowest, nearEdge + 18);
    // By the sideline, the strip must not hide those who stand off the field.
    return {
      transform: [{ translateY }],
      backgroundColor: translateY === lowest ? offField : 'transparent',
    };
  });
  const across = rulerLines(
    surface.xLines,
    x => lens.originX + x * lens.stepX,
    {
      lengthDp: viewport.width,
      leastGapDp: 24,
      anchorSteps: surface.centerX,
    },
  );

  return (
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
  );
});
