import { StyleSheet } from 'react-native';

import { corner, space, type ColorRole } from '@/theme/theme';
import { useColors } from '@/theme/useColors';

import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Stack';
import { Text } from './Text';

export const WASHES = {
  accent: 'accentWash',
  warning: 'warningWash',
  danger: 'dangerWash',
  ink: 'outline',
} satisfies Record<string, ColorRole>;

export type TagProps = {
  label: string;
  tone?: keyof typeof WASHES;
  glyph?: GlyphName;
};

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    borderRadius: corner.md,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
});

export function Tag({ label, tone = 'accent', glyph }: TagProps) {
  const backgroundColor = useColors()[WASHES[tone]];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor }]}>
      {glyph && <Glyph name={glyph} tone={tone} size={14} />}
      <Text kind="smallStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
