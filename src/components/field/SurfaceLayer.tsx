import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/useColors';
import { boundsOf, clamp } from '@core/drill/geometry';
import type { Surface } from '@core/drill/surface';

import { useSight } from './fieldContext';
import { cornersOf, project, xy } from './lens';
import { StillDrawing, strokes } from './StillLayer';
import { groundOf, surfaceLines } from './surfaceLines';

type Props = {
  surface: Surface;
  gridLines: boolean;
  /** Lies on the ground, under the lines. */
  children: ReactNode;
};

const styles = StyleSheet.create({ ground: { position: 'absolute' } });

export const SurfaceLayer = memo(({ surface, gridLines, children }: Props) => {
  const colors = useColors();
  const stroke = colors.fieldLine;
  const { lens, viewport } = useSight();
  const lines = surfaceLines(surface, lens, viewport);
  const { minX, minY, maxX, maxY } = boundsOf(
    cornersOf(groundOf(surface)).map(corner => project(lens, corner)),
  );
  // From far off, heavy lines would outshine the form.
  const weight = clamp(Math.abs(lens.stepX) / 10, 0.7, 1);
  const ends = [0, surface.widthSteps]
    .map(x => project(lens, { x, y: 0 }).x)
    .sort((a, b) => a - b);
  const endZones = [minX, maxX]
    .map((x, side) => `M${xy({ x, y: minY })}H${ends[side]}V${maxY}H${x}Z`)
    .join('');

  return (
    <>
      <View
        style={[
          styles.ground,
          {
            left: minX,
            top: minY,
            width: maxX - minX,
            height: maxY - minY,
            backgroundColor: colors.turf,
          },
        ]}
      />
      {children}
      <StillDrawing>
        {strokes([
          { d: endZones, fill: colors.accent, fillOpacity: 0.08 },
          {
            testID: 'step-grid',
            d: gridLines ? lines.steps : '',
            stroke,
            strokeOpacity: 0.13,
          },
          {
            d: (gridLines ? lines.minor : '') + lines.hashGuides,
            stroke,
            strokeOpacity: 0.3 * weight,
          },
          {
            d: lines.major + lines.ticks,
            stroke,
            strokeWidth: 1.5 * weight,
            strokeOpacity: weight,
          },
          { d: lines.hashes, stroke, strokeWidth: 2.5 * weight },
        ])}
      </StillDrawing>
    </>
  );
});
