import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { SideTool, useStageStyles } from '@/components/drill/FieldStage';
import { FieldScene } from '@/components/field/FieldScene';
import { project, xy, type Lens } from '@/components/field/lens';
import { StillDrawing } from '@/components/field/StillLayer';
import { useSnapshot } from '@/hooks/useSnapshot';
import type { Stroke } from '@core/contract/notes';

const styles = StyleSheet.create({ card: { flexGrow: 0, flexBasis: 240 } });

export const StrokePath = ({
  stroke: { points, color, width },
  lens,
}: {
  stroke: Stroke;
  lens: Lens;
}) => (
  <Path
    testID="stroke"
    d={`M${points.map(([x, y]) => xy(project(lens, { x, y }))).join('L')}h.01`}
    stroke={color}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
    fill="none"
  />
);

type Props = {
  strokes: Stroke[];
  /** The strokes that must be in view. While drawing, the view must not follow new ones. */
  framed?: Stroke[];
  /** Makes it fill the screen, with this laid over it to draw on. */
  renderPad?: (lens: Lens) => ReactNode;
};

/** Strokes over a snapshot of the current set. */
export function Diagram({ strokes, framed = strokes, renderPad }: Props) {
  const stage = useStageStyles();
  const { scene, camera } = useSnapshot(framed);
  const { lens } = camera;
  const drawing = useMemo(
    () => (
      <StillDrawing>
        {strokes.map((stroke, index) => (
          <StrokePath key={index} stroke={stroke} lens={lens} />
        ))}
      </StillDrawing>
    ),
    [strokes, lens],
  );
  return (
    <View style={[stage.stage, !renderPad && styles.card]}>
      <View
        role="img"
        aria-label="Diagram"
        onLayout={camera.onLayout}
        style={stage.canvas}
      >
        <FieldScene {...scene} camera={camera} detail="plain">
          {drawing}
        </FieldScene>
      </View>
      {renderPad?.(lens)}
      <View style={stage.tools}>
        <SideTool />
      </View>
    </View>
  );
}
