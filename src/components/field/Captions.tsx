import { memo } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { makeStyles } from '@/theme/useColors';
import type { Track } from '@core/drill/track';

import { spotAtSongCount } from './crowd';
import { useLive } from './fieldContext';
import { project } from './lens';
import type { Caption } from './nameLayout';
import { textWidth, type Box } from './Occupancy';

/** Room for a font that runs wider than it was reckoned to. */
const SPARE_DP = 12;

const useStyles = makeStyles(colors => ({
  text: {
    position: 'absolute',
    textAlign: 'center',
    fontWeight: '600',
    color: colors.muted,
  },
  own: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.turf,
    backgroundColor: colors.accent,
    color: colors.ground,
    fontWeight: '700',
  },
}));

const boxStyle = ({ x, y, width, height }: Box, fontSize: number) => ({
  left: x - (width + SPARE_DP) / 2,
  top: y - height / 2 - 1,
  width: width + SPARE_DP,
  lineHeight: height + 2,
  fontSize,
});

type RidingProps = {
  track: Track;
  style: StyleProp<TextStyle>;
  testID: string;
  children: string;
};

/** Text that goes wherever a performer does. */
function Riding({ track, style, ...rest }: RidingProps) {
  const { liveLens, songCount, setCounts } = useLive();
  const carried = useAnimatedStyle(() => {
    const { x, y } = project(
      liveLens.get(),
      spotAtSongCount(track, setCounts, songCount.get()),
    );
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.Text
      {...rest}
      allowFontScaling={false}
      style={[style, carried]}
    />
  );
}

type Props = { captions: Caption[]; fontDp: number };

export const StillCaptions = memo(({ captions, fontDp }: Props) => {
  const styles = useStyles();
  return captions.map(({ neighbor, at, beside }, index) => (
    <Text
      key={index}
      testID="caption"
      allowFontScaling={false}
      style={[
        styles.text,
        boxStyle({ ...beside, x: at.x + beside.x, y: at.y + beside.y }, fontDp),
      ]}
    >
      {neighbor.caption}
    </Text>
  ));
});

export const MovingCaptions = memo(({ captions, fontDp }: Props) => {
  const styles = useStyles();
  return captions.map(({ neighbor, beside }) => (
    <Riding
      key={neighbor.key}
      testID="caption"
      track={neighbor.track}
      style={[styles.text, boxStyle(beside, fontDp)]}
    >
      {neighbor.caption}
    </Riding>
  ));
});

export function ownMarkSize(text: string, scale: number) {
  const height = 26 * scale;
  return {
    height,
    width: Math.max(height, textWidth(text, 12 * scale) + 12 * scale),
  };
}

/** The selected performer, who stands out from everybody else. */
export const OwnMark = memo(
  ({ track, text, scale }: { track: Track; text: string; scale: number }) => {
    const styles = useStyles();
    const { width, height } = ownMarkSize(text, scale);
    const box = {
      left: -width / 2,
      top: -height / 2,
      width,
      height,
      borderRadius: height / 2,
      lineHeight: height - 4,
      fontSize: 12 * scale,
    };
    return (
      <Riding
        testID="own-mark"
        track={track}
        style={[styles.text, styles.own, box]}
      >
        {text}
      </Riding>
    );
  },
);
