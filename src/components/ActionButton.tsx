import { ActivityIndicator } from 'react-native';

import { corner, size, space, type ColorRole } from '@/theme/theme';
import { makeStyles, useColors } from '@/theme/useColors';

import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const TONES = {
  main: 'ground',
  soft: 'accent',
  plain: 'ink',
  quiet: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorRole>;

type Props = Omit<TappableProps, 'children'> & {
  label: string;
  glyph?: GlyphName;
  look?: keyof typeof TONES;
  busy?: boolean;
  /** Takes its share of a row's spare width. */
  grow?: boolean;
};

const useStyles = makeStyles(colors => ({
  button: {
    minHeight: size.control,
    minWidth: size.control,
    borderRadius: corner.round,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  labeled: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  main: { backgroundColor: colors.accent },
  soft: { backgroundColor: colors.accentWash },
  plain: {
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  quiet: {},
  danger: { backgroundColor: colors.dangerWash },
}));

export function ActionButton({
  label,
  glyph,
  look = 'main',
  busy,
  grow,
  disabled,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[look];
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles.labeled,
        styles[look],
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        glyph && <Glyph name={glyph} tone={tone} size={20} />
      )}
      <Text kind="strong" tone={tone} centered>
        {label}
      </Text>
    </Tappable>
  );
}

/** A circle with a glyph, or with a `face` of a few characters. Its label is for screen readers. */
export function RoundButton({
  label,
  glyph,
  face,
  look = 'plain',
  grow,
  style,
  ...rest
}: Omit<Props, 'busy'> & { face?: string }) {
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      aria-label={label}
      style={[styles.button, styles[look], grow && styles.grow, style]}
    >
      {glyph ? (
        <Glyph name={glyph} tone={TONES[look]} />
      ) : (
        <Text kind="smallStrong" tone={TONES[look]} allowFontScaling={false}>
          {face}
        </Text>
      )}
    </Tappable>
  );
}
