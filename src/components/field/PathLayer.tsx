import { memo } from 'react';
import { Text } from 'react-native';

import { makeStyles, useColors } from '@/theme/useColors';

import { xy } from './lens';
import type { PathLayout } from './pathLayout';
import { MARK_FONT_DP, type PathMark } from './pathMarks';
import { StillDrawing, strokes } from './StillLayer';

const BORDER_DP = 2;

const useStyles = makeStyles(colors => ({
  mark: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: BORDER_DP,
    fontWeight: '700',
    textAlign: 'center',
  },
  dot: {
    backgroundColor: colors.accent,
    borderColor: colors.accent,
    color: colors.ground,
  },
  previous: {
    backgroundColor: colors.turf,
    borderColor: colors.accent,
    color: colors.accent,
  },
  next: {
    backgroundColor: colors.turf,
    borderColor: colors.next,
    color: colors.next,
  },
  crossing: {
    backgroundColor: colors.ink,
    borderColor: colors.ink,
    color: colors.ground,
  },
}));

const diamond = ({ x, y, height }: PathMark) => {
  const reach = height / 2;
  return `M${xy({ x, y: y - reach })}l${reach} ${reach}l${-reach} ${reach}l${-reach} ${-reach}Z`;
};

/** The path in is solid with a dot on each count. The path out is thinner and dashed. */
export const PathLayer = memo(
  ({ layout, scale }: { layout: PathLayout; scale: number }) => {
    const styles = useStyles();
    const colors = useColors();
    const midway = layout.marks.find(mark => mark.kind === 'midway');
    return (
      <>
        <StillDrawing>
          {strokes([
            {
              testID: 'path-in',
              d: layout.pathIn,
              stroke: colors.accent,
              strokeWidth: 5.5 * scale,
              strokeLinecap: 'round',
              strokeLinejoin: 'round',
            },
            {
              testID: 'path-out',
              d: layout.pathOut,
              stroke: colors.next,
              strokeWidth: 2.5 * scale,
              strokeDasharray: '7 6',
            },
            {
              d: layout.counts,
              stroke: colors.turf,
              strokeWidth: 3 * scale,
              strokeLinecap: 'round',
            },
            { d: layout.arrowsIn, fill: colors.accent },
            { d: layout.arrowsOut, fill: colors.next, stroke: colors.turf },
            { d: layout.tethers, stroke: colors.ink },
            {
              testID: 'midway-mark',
              d: midway && diamond(midway),
              fill: colors.turf,
              stroke: colors.accent,
              strokeWidth: 2.5,
            },
          ])}
        </StillDrawing>
        {layout.marks.map(
          ({ kind, text, x, y, width, height }, index) =>
            kind !== 'midway' && (
              <Text
                key={index}
                testID={`${kind}-mark`}
                allowFontScaling={false}
                style={[
                  styles.mark,
                  styles[kind],
                  {
                    left: x - width / 2,
                    top: y - height / 2,
                    width,
                    height,
                    borderRadius: height / (kind === 'crossing' ? 4 : 2),
                    fontSize: MARK_FONT_DP * scale,
                    lineHeight: height - 2 * BORDER_DP,
                  },
                ]}
              >
                {text}
              </Text>
            ),
        )}
      </>
    );
  },
);
