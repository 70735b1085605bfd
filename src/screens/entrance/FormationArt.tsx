import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePanelStyles } from '@/components/Panel';
import { useColors } from '@/theme/useColors';
import { range } from '@core/lists';

const YARD_LINES = range(-2, 8)
  .map(line => `M${line * 60} 0V150M${line * 60 - 5} 104h10`)
  .join('');

const ARCS = [112, 136].flatMap(radius =>
  range(-7, 7).map(place => ({
    x: 180 + 1.3 * radius * Math.sin(place / 7),
    y: 158 - radius * Math.cos(place / 7),
  })),
);

/** Two arcs on a field, and one marcher's way to the front. */
export function FormationArt() {
  const { panel } = usePanelStyles();
  const colors = useColors();
  return (
    <View style={panel} aria-hidden>
      <Svg
        width="100%"
        height={150}
        viewBox="-140 0 640 150"
        preserveAspectRatio="xMidYMid slice"
      >
        <Path
          d={YARD_LINES}
          stroke={colors.fieldLine}
          strokeOpacity={0.4}
          strokeWidth={1.5}
        />
        {ARCS.map(({ x, y }) => (
          <Circle
            key={`${x} ${y}`}
            cx={x}
            cy={y}
            r={3.5}
            fill={colors.fieldLine}
          />
        ))}
        <Path
          d="M96 126Q130 78 212 84"
          stroke={colors.accent}
          strokeWidth={4}
          fill="none"
        />
        <Path
          d="M212 84L268 124"
          stroke={colors.next}
          strokeWidth={2.5}
          strokeDasharray="6 5"
        />
        <Circle
          cx={96}
          cy={126}
          r={7}
          fill={colors.panel}
          stroke={colors.accent}
          strokeWidth={2.5}
        />
        <Circle
          cx={268}
          cy={124}
          r={7}
          fill={colors.panel}
          stroke={colors.next}
          strokeWidth={2.5}
        />
        <Circle cx={212} cy={84} r={10} fill={colors.accent} />
      </Svg>
    </View>
  );
}
