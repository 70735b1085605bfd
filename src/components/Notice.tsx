import { StyleSheet } from 'react-native';

import { useAnnounced } from '@/hooks/useAnnounced';
import { corner, space } from '@/theme/theme';
import { useColors } from '@/theme/useColors';

import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Stack';
import { WASHES } from './Tag';
import { Text } from './Text';

type Props = {
  /** Nothing is drawn without one. */
  text: string | null | undefined;
  tone?: 'accent' | 'warning' | 'danger';
  glyph?: GlyphName;
};

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    borderRadius: corner.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});

export function Notice({ text, tone = 'danger', glyph }: Props) {
  const backgroundColor = useColors()[WASHES[tone]];
  const alerts = tone === 'danger';
  useAnnounced(alerts ? text : null);
  return text ? (
    <Row
      role={alerts ? 'alert' : undefined}
      aria-live={alerts ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor }]}
    >
      <Glyph
        name={glyph ?? (tone === 'accent' ? 'info' : 'warning')}
        tone={tone}
        size={18}
      />
      <Text kind="small">{text}</Text>
    </Row>
  ) : null;
}
