import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useShow } from '@/store/ShowContext';
import { corner, size, space } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';
import { SIDE_NAMES } from '@/utils/sideNames';

import { Glyph, type GlyphName } from '../Glyph';
import { Tappable } from '../Tappable';
import { Text, TextScale } from '../Text';

const useStyles = makeStyles(colors => ({
  tools: {
    alignSelf: 'flex-end',
    marginRight: space.xs,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  tool: {
    height: size.control,
    paddingHorizontal: 2,
    paddingTop: 6,
    // Android's gestures reach through a view that has no backing, and a radius gives it a clear one.
    borderRadius: corner.sm,
  },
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
    const styles = useStyles();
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

/** A field's buttons. The last names the side that it is seen from, and flips it. */
export const FieldTools = memo(({ children }: { children?: ReactNode }) => {
  const styles = useStyles();
  const { perspective, flip } = useShow();
  const side = SIDE_NAMES[perspective];
  return (
    <View style={styles.tools}>
      {children}
      <FieldTool
        face={side}
        label={`${side}. Flip`}
        glyph="flip"
        onPress={flip}
      />
    </View>
  );
});
