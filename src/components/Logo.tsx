import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

/** A step-off, a path across a yard line, and a dot. */
export function Logo({ size }: { size: number }) {
  const { accent, ground } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={12} fill={accent} />
      <Path d="M24 0V48" stroke={ground} strokeWidth={2} opacity={0.4} />
      <Circle
        cx={13}
        cy={34}
        r={3.5}
        stroke={ground}
        strokeWidth={2.5}
        fill="none"
      />
      <Path
        d="M15.5 31Q19 17 30 15"
        stroke={ground}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={35} cy={14} r={5} fill={ground} />
    </Svg>
  );
}
