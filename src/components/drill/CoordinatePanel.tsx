import type { ReactNode } from 'react';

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
  return (
    <Panel
      gap="none"
      testID="coordinate"
      accessible
      role="group"
      aria-label={spoken}
    >
      <Text kind="coordinate">{sideToSide}</Text>
      <Text kind="coordinate">{frontToBack}</Text>
      {children}
    </Panel>
  );
}
