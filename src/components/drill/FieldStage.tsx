import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Scene } from '@/hooks/useScene';
import { useShow } from '@/store/ShowContext';
import { corner, size, space } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';
import { SIDE_NAMES } from '@/utils/sideNames';

import { FieldScene } from '../field/FieldScene';
import type { PathDetail } from '../field/pathLayout';
import type { FieldCamera } from '../field/useCamera';
import {
  useFieldGestures,
  type FieldHandlers,
} from '../field/useFieldGestures';
import { Glyph, type GlyphName } from '../Glyph';
import { Tappable } from '../Tappable';
import { Text, TextScale } from '../Text';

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
  canvas: { position: 'absolute', width: '100%', height: '100%' },
  tools: {
    alignSelf: 'flex-end',
    marginRight: space.xs,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  tool: { height: size.control, paddingHorizontal: 2, paddingTop: 6 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    height: 30,
    paddingHorizontal: space.sm + 2,
    borderWidth: 1,
    borderRadius: corner.round,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  on: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

type ToolProps = {
  face: string;
  label?: string;
  glyph: GlyphName;
  on?: boolean;
  onPress: () => void;
};

/** A small button that lies on the field. */
export const FieldTool = memo(
  ({ face, label = face, glyph, on, onPress }: ToolProps) => {
    const styles = useStageStyles();
    const tone = on ? 'ground' : 'ink';
    return (
      <Tappable
        aria-label={label}
        role={on === undefined ? 'button' : 'switch'}
        aria-checked={on}
        onPress={onPress}
        style={styles.tool}
      >
        <View style={[styles.pill, on && styles.on]}>
          <Glyph name={glyph} size={15} tone={tone} />
          <TextScale value={0.9}>
            <Text kind="smallStrong" tone={tone} allowFontScaling={false}>
              {face}
            </Text>
          </TextScale>
        </View>
      </Tappable>
    );
  },
);

/** Names the side that a field is seen from, and flips it. */
export const SideTool = memo(() => {
  const { perspective, flip } = useShow();
  const side = SIDE_NAMES[perspective];
  return (
    <FieldTool
      face={side}
      label={`${side}. Flip`}
      glyph="flip"
      onPress={flip}
    />
  );
});

export type StageProps = FieldHandlers & {
  scene: Scene;
  camera: FieldCamera;
  detail: PathDetail;
  tools?: ReactNode;
  /** Lies over the field. */
  children?: ReactNode;
};

/** A field that can be pinched, dragged, tapped and turned around. */
export function FieldStage({
  scene,
  camera,
  detail,
  tools,
  children,
  ...handlers
}: StageProps) {
  const styles = useStageStyles();
  const gesture = useFieldGestures(camera, handlers);
  const focused = useIsFocused();
  return (
    <View style={styles.stage}>
      <GestureDetector gesture={gesture}>
        <View
          testID="field"
          role="img"
          aria-label="The field"
          collapsable={false}
          onLayout={camera.onLayout}
          style={styles.canvas}
        >
          {/* A field under another screen would go on drawing every frame. */}
          {focused && <FieldScene {...scene} camera={camera} detail={detail} />}
        </View>
      </GestureDetector>
      {children}
      <View style={styles.tools}>
        {!camera.isFramed && (
          <FieldTool face="Fit" glyph="fit" onPress={handlers.onFit} />
        )}
        {tools}
        <SideTool />
      </View>
    </View>
  );
}
