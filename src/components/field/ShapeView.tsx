import { Image } from 'expo-image';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { makeStyles } from '@/theme/useColors';
import { placementAt } from '@core/drill/placements';
import type { Shape } from '@core/drill/surface';

import { useLive, useSight } from './fieldContext';
import { project } from './lens';

const useStyles = makeStyles(colors => ({
  shape: { position: 'absolute' },
  outline: {
    borderWidth: 1.5,
    borderColor: colors.fieldLine,
    backgroundColor: `${colors.fieldLine}22`,
  },
  // Toned toward the ground, so that dots, lines and labels read on any picture.
  picture: { opacity: 0.5 },
}));

/** A floor cover or a prop, moving with the counts. Without its picture it is an outline. */
export const ShapeView = memo(
  ({ shape: { placements }, uri }: { shape: Shape; uri?: string }) => {
    const styles = useStyles();
    const { lens } = useSight();
    const { songCount } = useLive();
    const toCounts = useMemo(
      () => placements.map(placement => placement.toCount),
      [placements],
    );
    const width = Math.max(1, Math.abs(placements[0].widthSteps * lens.stepX));
    const height = Math.max(1, Math.abs(placements[0].depthSteps * lens.stepY));

    const placed = useAnimatedStyle(() => {
      const now = placementAt(placements, toCounts, songCount.get());
      if (!now) {
        return { opacity: 0 };
      }
      const center = project(lens, now.center);
      return {
        opacity: 1,
        transform: [
          { translateX: center.x - width / 2 },
          { translateY: center.y - height / 2 },
          {
            rotate: `${(now.rotationRadians + (lens.stepX < 0 ? Math.PI : 0)).toFixed(4)}rad`,
          },
          {
            scaleX: Math.max(1, Math.abs(now.widthSteps * lens.stepX)) / width,
          },
          {
            scaleY: Math.max(1, Math.abs(now.depthSteps * lens.stepY)) / height,
          },
        ],
      };
    });

    return (
      <Animated.View
        testID={uri ? 'picture' : 'outline'}
        style={[
          styles.shape,
          !uri && styles.outline,
          { width, height },
          placed,
        ]}
      >
        {uri ? (
          <Image
            source={uri}
            contentFit="fill"
            accessibilityLabel=""
            style={[StyleSheet.absoluteFill, styles.picture]}
          />
        ) : null}
      </Animated.View>
    );
  },
);
