import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/theme/theme';

import { Glyph, type GlyphName } from './Glyph';
import { usePanelStyles } from './Panel';
import { Tappable } from './Tappable';
import { Text, useTextScale } from './Text';

const LEAST_WIDTH_DP = 136;

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.control + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
  },
});

/** Ways to other places, two abreast where there is room. */
export const Tiles = ({ children }: { children: ReactNode }) => (
  <View style={styles.tiles}>{children}</View>
);

export function Tile({
  title,
  glyph,
  onPress,
}: {
  title: string;
  glyph: GlyphName;
  onPress: () => void;
}) {
  const { panel, padded } = usePanelStyles();
  const flexBasis = LEAST_WIDTH_DP * useTextScale();
  return (
    <Tappable
      onPress={onPress}
      style={[panel, padded, styles.tile, { flexBasis }]}
    >
      <Glyph name={glyph} tone="accent" />
      <Text kind="smallStrong">{title}</Text>
    </Tappable>
  );
}
