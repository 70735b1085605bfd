import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { size, space } from '@/theme/theme';
import { makeStyles } from '@/theme/useColors';

import { Glyph, type GlyphName } from './Glyph';
import { usePanelStyles } from './Panel';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

const useStyles = makeStyles(colors => ({
  divided: { borderTopWidth: 1, borderColor: colors.outline },
  row: {
    minHeight: size.control + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  chosen: { backgroundColor: colors.accentWash },
}));

/** Rows in one panel, with a line between them. */
export function Menu({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { panel } = usePanelStyles();
  return (
    <View style={panel}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  );
}

type RowProps = {
  title: string;
  detail?: string | null;
  glyph?: GlyphName;
  onPress?: () => void;
  disabled?: boolean;
  /** Makes the row one of several choices. */
  chosen?: boolean;
  /** Makes the row a switch. */
  on?: boolean;
  danger?: boolean;
  /** Stands at the end in place of the arrow. Null leaves the end bare. */
  trailing?: ReactNode;
};

export function MenuRow({
  title,
  detail,
  glyph,
  onPress,
  disabled,
  chosen,
  on,
  danger,
  trailing,
}: RowProps) {
  const styles = useStyles();
  const isChoice = chosen !== undefined;
  const mark = isChoice
    ? chosen && <Glyph name="check" tone="accent" />
    : onPress && !danger && <Glyph name="forward" tone="muted" size={18} />;
  const content = (
    <>
      {glyph && <Glyph name={glyph} tone={danger ? 'danger' : 'accent'} />}
      <Stack gap="none" fill>
        <Text kind="strong" tone={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {detail ? (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing === undefined ? mark : trailing}
    </>
  );

  return onPress ? (
    <Tappable
      role={isChoice ? 'radio' : on === undefined ? 'button' : 'switch'}
      aria-checked={chosen ?? on}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}
