import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import { coordinateOf } from '@core/drill/coordinates';
import type { Point, Surface } from '@core/drill/surface';

import { Panel } from '../Panel';
import { Text } from '../Text';

type Props = {
  surface: Surface;
  spot: Point;
  /** What a screen reader says in place of the two lines. */
  spoken?: string;
  children?: ReactNode;
};

export function CoordinatePanel({ surface, spot, spoken, children }: Props) {
  const { sideToSide, frontToBack } = coordinateOf(
    surface,
    spot,
    useSettings().preferences.wording,
  );
  const kind =
    useWindowDimensions().width < 360 ? 'narrowCoordinate' : 'coordinate';
  return (
    <Panel
      gap="none"
      testID="coordinate"
      accessible
      role="group"
      aria-label={spoken}
    >
      <Text kind={kind}>{sideToSide}</Text>
      <Text kind={kind}>{frontToBack}</Text>
      {children}
    </Panel>
  );
}
