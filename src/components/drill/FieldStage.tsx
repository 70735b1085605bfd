import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scene } from '@/hooks/useScene';
import { useSteady } from '@/hooks/useSteady';
import { useShow } from '@/store/ShowContext';
import { corner } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';
import type { Track } from '@core/drill/track';

import { FieldGestures, type FieldHandlers } from '../field/FieldGestures';
import { FieldScene } from '../field/FieldScene';
import { moveCamera, project } from '../field/lens';
import type { PathDetail } from '../field/pathLayout';
import { useCamera, type Shot } from '../field/useCamera';
import { useFollowing } from '../field/useFollowing';
import { Measured } from '../Measured';

import { FieldTool, FieldTools } from './FieldTools';

export const useStageStyles = makeStyles(colors => ({
  stage: {
    flex: 1,
    minHeight: 210,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: corner.lg,
    borderColor: colors.outline,
    backgroundColor: colors.offField,
  },
}));

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });

/** What buttons can do to a field in place of its gestures. */
export type FieldControls = { zoomBy: (zoom: number) => void; fit: () => void };

type Props = Pick<FieldHandlers, 'onTap'> &
  Partial<FieldHandlers> &
  Pick<Shot, 'frame' | 'subject'> & {
    scene: Scene;
    detail: PathDetail;
    controls: Ref<FieldControls>;
    followed?: Track | null;
    tools?: ReactNode;
    /** Stands under the field. */
    children?: ReactNode;
  };

function FieldWindow(props: Props & Pick<Shot, 'width' | 'height'>) {
  const { scene, detail, width, height, followed = null } = props;
  const camera = useCamera({
    ...props,
    surface: scene.song.surface,
    perspective: useShow().perspective,
  });
  const { rig } = camera;
  const focused = useIsFocused();
  const onTap = useSteady(props.onTap);
  const onDrag = useSteady(props.onDrag);
  const fit = useSteady(() => {
    props.onFit?.();
    rig.reframe();
  });
  useFollowing(rig, followed, scene);

  useImperativeHandle(props.controls, () => ({
    fit,
    zoomBy: zoom => {
      const { viewport, reach } = rig.liveStance.get();
      const to = moveCamera(rig.live.get(), viewport, reach, {
        about:
          detail !== 'plain' && scene.page
            ? project(rig.liveLens.get(), scene.page.move.dot)
            : { x: width / 2, y: height / 2 },
        zoom,
        slide: { x: 0, y: 0 },
      });
      rig.live.set(to);
      rig.rest(to);
    },
  }));

  return (
    <>
      <View
        testID="field"
        accessible
        role="img"
        aria-label="The field"
        style={StyleSheet.absoluteFill}
      >
        {/* A field under another screen would go on drawing every frame. */}
        {focused && <FieldScene {...scene} camera={camera} detail={detail} />}
        <FieldGestures
          rig={rig}
          onTap={onTap}
          onFit={fit}
          onDrag={onDrag}
          onFlick={props.onFlick}
        />
      </View>
      <FieldTools>
        {!camera.isFramed && <FieldTool face="Fit" glyph="fit" onPress={fit} />}
        {props.tools}
      </FieldTools>
    </>
  );
}

/** A field that can be pinched, dragged, tapped and turned around. */
export const FieldStage = (props: Props) => (
  <View style={useStageStyles().stage}>
    <View style={styles.window}>
      <Measured>
        {(width, height) => (
          <FieldWindow {...props} width={width} height={height} />
        )}
      </Measured>
    </View>
    {props.children}
  </View>
);
