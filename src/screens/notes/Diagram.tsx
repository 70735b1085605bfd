import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { useStageStyles } from '@/components/drill/FieldStage';
import { FieldTools } from '@/components/drill/FieldTools';
import { FieldScene } from '@/components/field/FieldScene';
import { project, xy, type Lens } from '@/components/field/lens';
import { StillDrawing } from '@/components/field/StillLayer';
import { useCamera } from '@/components/field/useCamera';
import { Measured } from '@/components/Measured';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useShow } from '@/store/ShowContext';
import type { Stroke } from '@core/contract/notes';

const styles = StyleSheet.create({ card: { flexGrow: 0, minHeight: 240 } });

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

function Snapshot({
  strokes,
  framed = strokes,
  renderPad,
  ...size
}: Props & { width: number; height: number }) {
  const { perspective } = useShow();
  const { scene, frame } = useSnapshot(framed);
  const camera = useCamera({
    ...size,
    surface: scene.song.surface,
    perspective,
    frame,
    subject: frame,
  });
  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Diagram"
        style={StyleSheet.absoluteFill}
      >
        <FieldScene {...scene} camera={camera} detail="plain">
          <StillDrawing>
            {strokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} lens={camera.lens} />
            ))}
          </StillDrawing>
        </FieldScene>
      </View>
      {renderPad?.(camera.lens)}
      <FieldTools />
    </>
  );
}

/** Strokes over a snapshot of the current set. */
export const Diagram = (props: Props) => (
  <View style={[useStageStyles().stage, !props.renderPad && styles.card]}>
    <Measured>
      {(width, height) => <Snapshot {...props} width={width} height={height} />}
    </Measured>
  </View>
);
